// Rebuilds the app's .tflite file from Google's MoveNet Lightning graph. See docs/pose-performance.md.
import { writeFileSync } from 'node:fs';

import {
  INPUT_CHANNEL_COUNT,
  INPUT_HEIGHT,
  INPUT_WIDTH,
} from '../../apps/mobile/src/pose/pipeline/modelSpec';
import { convertMoveNet } from './convertMoveNet';
import { MODEL_PATH } from './modelPath';
import { readTfjsGraph } from './tfjsGraph';
import { serializeTflite } from './tfliteWriter';

const DESCRIPTION = 'MoveNet SinglePose Lightning 4 by Google (Apache-2.0), modified for Upcurl';

const [graphPath] = process.argv.slice(2);
if (!graphPath) {
  console.error('Usage: npm run build:model -- PATH/movenet-lightning.json');
  process.exit(2);
}

const inputShape = [1, INPUT_HEIGHT, INPUT_WIDTH, INPUT_CHANNEL_COUNT];
const bytes = serializeTflite(convertMoveNet(readTfjsGraph(graphPath), inputShape), DESCRIPTION);
writeFileSync(MODEL_PATH, bytes);
console.log(`Wrote ${bytes.length} bytes to ${MODEL_PATH}`);
