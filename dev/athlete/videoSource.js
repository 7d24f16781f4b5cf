import memoize from 'lodash/memoize';

import { drawFigure } from './figure';
import {
  createHold,
  createSitUps,
  getPostureAt,
  getRoutineDurationMs,
  LYING_POSTURE,
} from './motion';
import { drawScene, SCENE_HEIGHT, SCENE_WIDTH } from './scene';

const FRAME_INTERVAL_MS = 1000 / 30;
const TORSO_STEP_DEG = 2;

// The hold outlasts the model's loading and the countdown. It recurs, so a paused workout can resume.
const ROUTINE = [createHold(10_000), ...createSitUps({ repCount: 35 })];
const ROUTINE_DURATION_MS = getRoutineDurationMs(ROUTINE);

// The shading filter is too slow to run for each frame, so each torso angle is rasterized once.
const renderBitmap = memoize(async (torsoDeg) => {
  const svg = drawScene(drawFigure({ ...LYING_POSTURE, torsoDeg }));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  return createImageBitmap(image);
});

async function playRoutine(context, track) {
  const startMs = performance.now();
  while (track.readyState === 'live') {
    const { torsoDeg } = getPostureAt(ROUTINE, (performance.now() - startMs) % ROUTINE_DURATION_MS);
    const bitmap = await renderBitmap(Math.round(torsoDeg / TORSO_STEP_DEG) * TORSO_STEP_DEG);
    context.drawImage(bitmap, 0, 0);
    await new Promise((resolve) => setTimeout(resolve, FRAME_INTERVAL_MS));
  }
}

/** An `extraVideoSource` for browsers, in which the drawn athlete lies ready and then does sit-ups. */
export const athleteVideoSource = {
  label: 'Drawn athlete',
  createStream() {
    const canvas = document.createElement('canvas');
    canvas.width = SCENE_WIDTH;
    canvas.height = SCENE_HEIGHT;
    const context = canvas.getContext('2d', { alpha: false });
    const stream = canvas.captureStream();
    playRoutine(context, stream.getVideoTracks()[0]);
    return stream;
  },
};
