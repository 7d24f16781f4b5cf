import { expect } from '@playwright/test';

import { AppPage } from './AppPage';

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

  /** Needs `page.clock.install()`. */
  skipSeconds(seconds) {
    return this.page.clock.fastForward(seconds * 1000);
  }

  /** Ends a workout that has no set left to do, such as a free count. */
  endWorkout() {
    return this.getButton('End workout').click();
  }

  async endWorkoutEarly() {
    await this.endWorkout();
    await this.answerDialog('End workout');
  }
}
