import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { createLiteRtRunner } from '../../apps/mobile/src/pose/pipeline/liteRtRunner';

const requireModule = createRequire(import.meta.url);

// Node 20 has no relaxed SIMD, so it takes the compatibility build.
const WASM_BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';
const MODEL_URL = new URL(
  '../../apps/mobile/assets/models/movenet-lightning.tflite',
  import.meta.url,
);

/** Loads the app's model in Node, with the two web worker globals that LiteRT's loader reads. */
export async function createNodeModelRunner() {
  globalThis.self = globalThis;
  globalThis.importScripts = () => {};
  // LiteRT always probes for WebGPU and prints a stack trace when it is absent.
  const { warn } = console;
  console.warn = () => {};
  try {
    return await createLiteRtRunner({
      createWasmModule: requireModule(`${WASM_BUILD}.js`),
      wasmUrl: requireModule.resolve(`${WASM_BUILD}.wasm`),
      model: await readFile(MODEL_URL),
      logError: console.error,
    });
  } finally {
    console.warn = warn;
  }
}
