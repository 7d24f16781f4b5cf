import { supportsFeature } from '@litertjs/core';
import createCompatModule from '@litertjs/core/wasm/litert_wasm_compat_internal.js';
import createRelaxedSimdModule from '@litertjs/core/wasm/litert_wasm_internal.js';

import { logger } from '../../../utils/logger';
import { createLiteRtRunner } from '../../pipeline/liteRtRunner';
import { createPoseTracker, decodePose, prepareModelInput } from '../../pipeline/poseTracker';
import { readFramePixels } from './framePixels';

const tracker = createPoseTracker();
let runModel;

async function loadModel({ modelUrl, compatWasmUrl, relaxedSimdWasmUrl }) {
  const wasmBuild = (await supportsFeature('relaxedSimd'))
    ? { createWasmModule: createRelaxedSimdModule, wasmUrl: relaxedSimdWasmUrl }
    : { createWasmModule: createCompatModule, wasmUrl: compatWasmUrl };
  runModel = await createLiteRtRunner({
    ...wasmBuild,
    model: modelUrl,
    logError: (line) => logger.error('LiteRT reported an error', line),
  });
  return { type: 'ready' };
}

async function estimatePose({ frame, timestampMs }) {
  let image;
  try {
    image = await readFramePixels(frame);
  } finally {
    frame.close();
  }
  const outputs = await runModel(prepareModelInput(tracker, { ...image, timestampMs }));
  return { type: 'pose', pose: decodePose(tracker, outputs) };
}

const REQUEST_HANDLERS = { load: loadModel, frame: estimatePose };

self.onmessage = async ({ data }) => {
  try {
    self.postMessage(await REQUEST_HANDLERS[data.type](data));
  } catch (error) {
    self.postMessage({ type: 'error', message: `Request "${data.type}" failed: ${error}` });
  }
};
