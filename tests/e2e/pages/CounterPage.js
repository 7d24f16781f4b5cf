import { expect } from '@playwright/test';

import { COUNTDOWN_SEC } from '../../../apps/mobile/src/domain/workouts/workoutEngine';
import { AppPage } from './AppPage';

// `clock.pauseAt` throws if its time has passed by the time it reaches the page.
const PAUSE_LEAD_MS = 60_000;

export class CounterPage extends AppPage {
  constructor(page) {
    super(page);
    this.count = this.getFigure('Rep count');
    this.countdown = this.getFigure('Countdown');
    this.restTimer = this.getFigure('Rest left');
    this.tapPad = this.getButton('Count a rep');
  }

  getFigure(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  /** Goes from the "camera unavailable" state, through the countdown, to the first set. */
  async startTapCounting() {
    await this.getButton('Count by tapping').click();
    await this.getButton('Start counting').click();
    await expect(this.tapPad).toBeEnabled();
  }

  /** Taps inside the page, because a Playwright click waits several frames for each tap. */
  async tapReps(repCount) {
    await expect(this.tapPad).toBeEnabled();
    await this.tapPad.evaluate((tapPad, tapCount) => {
      for (let tapIndex = 0; tapIndex < tapCount; tapIndex++) tapPad.click();
    }, repCount);
  }

  /** As `startTapCounting`, but time then stands still until `skipSeconds` or `page.clock.resume`. */
  async startTapCountingOnPausedClock() {
    await this.getButton('Count by tapping').click();
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + PAUSE_LEAD_MS);
    await this.getButton('Start counting').click();
    await expect(this.countdown).toBeVisible();
    await this.skipSeconds(COUNTDOWN_SEC.tapCounting);
  }

  /** Needs `page.clock.install()`. */
  skipSeconds(seconds) {
    return this.page.clock.fastForward(seconds * 1000);
  }

  async getSpokenNumbers() {
    return (await this.getSpokenTexts()).filter((text) => /^\d+$/.test(text)).map(Number);
  }

  /** Sends the event with which a browser reports an unplugged or revoked camera. */
  endCameraTrack() {
    return this.page.locator('video').evaluate(({ srcObject }) => {
      srcObject?.getVideoTracks()[0].dispatchEvent(new Event('ended'));
    });
  }

  /** Ends a workout that has no set left to do, such as a free count. */
  endWorkout() {
    return this.getButton('End workout').click();
  }
}
