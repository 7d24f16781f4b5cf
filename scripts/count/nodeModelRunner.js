import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { compileFunction } from 'node:vm';

import { createLiteRtRunner } from '../../apps/mobile/src/pose/pipeline/liteRtRunner';
import { MODEL_PATH } from '../model/modelPath';

const requireModule = createRequire(import.meta.url);

// Node 20 has no relaxed SIMD, so it takes the compatibility build.
const WASM_BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';

/** The glue is CommonJS inside an ES module package, so Node's own loaders see no exports. */
async function loadWasmGlue() {
  const filename = requireModule.resolve(`${WASM_BUILD}.js`);
  const parameters = ['module', 'exports', 'require', '__filename', '__dirname'];
  const evaluateGlue = compileFunction(await readFile(filename, 'utf8'), parameters, { filename });
  const glueModule = { exports: {} };
  evaluateGlue(glueModule, glueModule.exports, requireModule, filename, dirname(filename));
  return glueModule.exports;
}

/** Loads the app's model in Node, with the two web worker globals that LiteRT's loader reads. */
export async function createNodeModelRunner() {
  globalThis.self = globalThis;
  globalThis.importScripts = () => {};
  // LiteRT always probes for WebGPU and prints a stack trace when it is absent.
  const { warn } = console;
  console.warn = () => {};
  try {
    return await createLiteRtRunner({
      createWasmModule: await loadWasmGlue(),
      wasmUrl: requireModule.resolve(`${WASM_BUILD}.wasm`),
      model: await readFile(MODEL_PATH),
      logError: console.error,
    });
  } finally {
    console.warn = warn;
  }
}
