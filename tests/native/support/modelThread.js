const { parentPort, workerData } = require('node:worker_threads');

require('tsx/cjs');

const { createNodeModelRunner } = require('../../../scripts/count/nodeModelRunner');

const { port, resultCount } = workerData;

createNodeModelRunner().then((runModel) => {
  port.on('message', async (input) => {
    // An output may be a view of the wasm heap, which postMessage would copy whole.
    port.postMessage((await runModel(input)).map((output) => output.slice()));
    Atomics.add(resultCount, 0, 1);
    Atomics.notify(resultCount, 0);
  });
  parentPort.postMessage('ready');
});
