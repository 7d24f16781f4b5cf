import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';

import { INPUT_LENGTH } from './modelSpec';

// loadLiteRt insists on running a ".js" URL, although the caller has already imported the glue.
const EMPTY_SCRIPT_URL = 'data:text/javascript,//.js';
const ROUTINE_LOG_LINE = /^(INFO|WARNING)/;

function readAndDeleteTensor(tensor) {
  const values = tensor.toTypedArray();
  tensor.delete();
  return values;
}

/**
 * Loads the model on LiteRT's wasm backend and warms it up. Call it once for each worker or process.
 *
 * @param {object} options
 * @param {Function} options.createWasmModule Default export of an `@litertjs/core/wasm` glue file.
 * @param {string} options.wasmUrl Location of the wasm file that pairs with that glue.
 * @param {string | Uint8Array} options.model URL or bytes of the .tflite file.
 * @param {(line: string) => void} options.logError Receives LiteRT's error lines.
 * @returns {Promise<(input: Float32Array) => Promise<Float32Array[]>>}
 */
export async function createLiteRtRunner({ createWasmModule, wasmUrl, model, logError }) {
  globalThis.ModuleFactory = createWasmModule;
  globalThis.Module = {
    locateFile: () => wasmUrl,
    printErr: (line) => {
      if (!ROUTINE_LOG_LINE.test(line)) logError(line);
    },
  };
  await loadLiteRt(EMPTY_SCRIPT_URL);
  const compiledModel = await loadAndCompile(model, { accelerator: 'wasm' });
  const [{ shape }] = compiledModel.getInputDetails();

  async function runModel(input) {
    const inputTensor = new Tensor(input, shape);
    try {
      return (await compiledModel.run(inputTensor)).map(readAndDeleteTensor);
    } finally {
      inputTensor.delete();
    }
  }

  await runModel(new Float32Array(INPUT_LENGTH));
  return runModel;
}
