// Counts the sit-ups in video files with the app's own pipeline. See docs/counting.md.
import { access } from 'node:fs/promises';

import { getInferenceIntervalMs } from '../../apps/mobile/src/domain/counting/inferenceRate';
import { createRepCounter } from '../../apps/mobile/src/domain/counting/repCounter';
import {
  createPoseTracker,
  decodePose,
  prepareModelInput,
} from '../../apps/mobile/src/pose/pipeline/poseTracker';
import { createNodeModelRunner } from './nodeModelRunner';
import { readVideoFrames } from './videoFrames';

async function countVideo(file, runModel) {
  await access(file);
  const tracker = createPoseTracker();
  const repCounter = createRepCounter();
  const reps = [];
  let lastInferenceMs = -Infinity;
  for await (const frame of readVideoFrames(file)) {
    const intervalMs = getInferenceIntervalMs({
      phase: 'work',
      lastRepDurationMs: reps.at(-1)?.durationMs,
    });
    if (frame.timestampMs - lastInferenceMs < intervalMs) continue;
    lastInferenceMs = frame.timestampMs;
    const outputs = await runModel(prepareModelInput(tracker, frame));
    const { attempt } = repCounter.update(decodePose(tracker, outputs));
    if (attempt) reps.push(attempt);
  }
  const counted = reps.filter(({ refusalReason }) => refusalReason === null).length;
  return { file, counted, attempted: reps.length, reps };
}

async function countVideos(files) {
  const runModel = await createNodeModelRunner();
  for (const file of files) {
    try {
      console.log(JSON.stringify(await countVideo(file, runModel)));
    } catch (error) {
      console.error(`Cannot count ${file}: ${error.message}`);
      process.exitCode = 1;
    }
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s count -- FILE...');
  process.exit(2);
}
countVideos(files);
