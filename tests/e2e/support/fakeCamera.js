import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import memoize from 'lodash/memoize';

import { drawFigure } from '../../../dev/athlete/figure';
import {
  createSitUps,
  FULL_REP_RISE_DEG,
  getPostureAt,
  HALF_REP_RISE_DEG,
  LYING_POSTURE,
} from '../../../dev/athlete/motion';
import { drawScene } from '../../../dev/athlete/scene';
import {
  drawMarker,
  FRAME_STEP_MS,
  installFrameClock,
  MARKERS,
  waitForInference,
} from './camera/frameClock';
import { encodeY4m, overwriteInPlace } from './camera/y4mFile';
import { expect, test as appTest } from './fixtures';

/** Options for a wait that includes loading the pose model. */
export const MODEL_TIMEOUT = { timeout: 60_000 };

const FRAMES_PER_REP = 10;
const FRAMES_BETWEEN_REPS = 3;

const encodeScene = memoize(encodeY4m);

function encodeFrame(posture, marker) {
  return encodeScene(drawScene((posture ? drawFigure(posture) : '') + drawMarker(marker)));
}

/**
 * The drawn athlete in front of Chromium's camera. Chromium loops a one-frame video and reads the file
 * anew for each frame, so overwriting it moves the athlete. A rep advances only when the app has run the
 * model on its current frame, which makes the count independent of the machine's speed.
 */
class FakeAthlete {
  constructor(page, videoPath) {
    this.page = page;
    this.videoPath = videoPath;
  }

  /** Lies down with bent knees and stays there. It may be called before the camera opens. */
  lieReady() {
    return this.showFrame(LYING_POSTURE, MARKERS.still);
  }

  leaveRoom() {
    return this.showFrame(null, MARKERS.still);
  }

  /** Resolves once the app has seen the athlete back on the floor after the last rep. */
  doFullReps(repCount) {
    return this.doReps(repCount, FULL_REP_RISE_DEG);
  }

  doHalfReps(repCount) {
    return this.doReps(repCount, HALF_REP_RISE_DEG);
  }

  async doReps(repCount, riseDeg) {
    const rep = createSitUps({ repCount: 1, riseDeg, durationMs: FRAMES_PER_REP * FRAME_STEP_MS });
    await this.playRest();
    for (let repIndex = 0; repIndex < repCount; repIndex++) {
      for (let frameIndex = 1; frameIndex < FRAMES_PER_REP; frameIndex++) {
        const marker = frameIndex % 2 === 0 ? MARKERS.even : MARKERS.odd;
        await this.showFrame(getPostureAt(rep, frameIndex * FRAME_STEP_MS), marker);
        await waitForInference(this.page, marker);
      }
      await this.playRest();
    }
  }

  async playRest() {
    await this.lieReady();
    for (let frameIndex = 0; frameIndex < FRAMES_BETWEEN_REPS; frameIndex++) {
      await waitForInference(this.page, MARKERS.still);
    }
  }

  async showFrame(posture, marker) {
    await overwriteInPlace(this.videoPath, await encodeFrame(posture, marker));
  }
}

/** The `test` of ./fixtures, with a permitted camera and an `athlete` fixture. The room starts empty. */
export const test = appTest.extend({
  cameraVideoPath: [
    async ({ browserName }, provideFixture) => {
      const directory = await mkdtemp(join(tmpdir(), `upcurl-${browserName}-camera-`));
      await provideFixture(join(directory, 'frame.y4m'));
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ launchOptions, cameraVideoPath }, provideFixture) =>
    provideFixture({
      ...launchOptions,
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraVideoPath}`,
      ],
    }),

  athlete: [
    async ({ context, page, cameraVideoPath }, provideFixture) => {
      await writeFile(cameraVideoPath, await encodeFrame(null, MARKERS.still));
      await context.grantPermissions(['camera']);
      await installFrameClock(page);
      await provideFixture(new FakeAthlete(page, cameraVideoPath));
    },
    { auto: true },
  ],
});

export { expect };
