import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';

const INFERENCE_TIMEOUT_MS = 30_000;

/** Runs the real model on another thread and blocks for its outputs, as fast-tflite's runSync does. */
export async function startSynchronousModel() {
  const { port1: localPort, port2: threadPort } = new MessageChannel();
  const resultCount = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const thread = new Worker(require.resolve('./modelThread'), {
    workerData: { port: threadPort, resultCount },
    transferList: [threadPort],
  });
  await once(thread, 'message');

  function runModel(input) {
    const previousResultCount = Atomics.load(resultCount, 0);
    localPort.postMessage(input);
    Atomics.wait(resultCount, 0, previousResultCount, INFERENCE_TIMEOUT_MS);
    return receiveMessageOnPort(localPort).message;
  }

  return { runModel, stop: () => thread.terminate() };
}
