import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sharp from 'sharp';

import { FRAME_LONG_SIDE } from '../../../apps/mobile/src/pose/pipeline/modelSpec';
import {
  createPoseTracker,
  decodePose,
  prepareModelInput,
} from '../../../apps/mobile/src/pose/pipeline/poseTracker';
import { createNodeModelRunner } from '../../../scripts/count/nodeModelRunner';
import { createCountingRun } from './countingRun';

const loadModel = once(createNodeModelRunner);

const renderFrame = memoize(async (svg) => {
  const { data, info } = await sharp(Buffer.from(svg))
    .resize(FRAME_LONG_SIDE, FRAME_LONG_SIDE, { fit: 'inside' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height, channelCount: info.channels };
});

/** Plays `drawFrame(timeMs)`, an SVG document, through the real model and the rep counter. */
export async function countDrawnFootage(durationMs, drawFrame) {
  const runModel = await loadModel();
  const tracker = createPoseTracker();
  const run = createCountingRun();
  for (const timestampMs of run.generateInferenceTimes(durationMs)) {
    const frame = await renderFrame(drawFrame(Math.round(timestampMs)));
    const outputs = await runModel(prepareModelInput(tracker, { ...frame, timestampMs }));
    run.addPose(decodePose(tracker, outputs));
  }
  return run.getResult();
}
