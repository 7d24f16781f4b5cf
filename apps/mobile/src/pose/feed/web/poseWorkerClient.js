import compatWasmAsset from '@litertjs/core/wasm/litert_wasm_compat_internal.wasm';
import relaxedSimdWasmAsset from '@litertjs/core/wasm/litert_wasm_internal.wasm';
import { Asset } from 'expo-asset';

import modelAsset from '../../../../assets/models/movenet-lightning.tflite';

const getAbsoluteUrl = (asset) => new URL(Asset.fromModule(asset).uri, window.location.href).href;

/**
 * Starts the worker that runs the pose pipeline. It is idle once the model is warm and whenever no
 * frame is in flight, and only then may `estimatePose` be called.
 */
export function createPoseWorkerClient({ onPose, onError }) {
  // Metro bundles the worker separately when it finds this exact form.
  const worker = new Worker(new URL('./poseWorker', window.location.href));
  let isIdle = false;

  worker.onerror = (event) => {
    event.preventDefault();
    onError(new Error(event.message ?? 'The worker script did not load'));
  };
  worker.onmessage = ({ data }) => {
    isIdle = data.type !== 'error';
    if (data.type === 'pose') onPose(data.pose);
    if (data.type === 'error') onError(new Error(data.message));
  };
  worker.postMessage({
    type: 'load',
    modelUrl: getAbsoluteUrl(modelAsset),
    compatWasmUrl: getAbsoluteUrl(compatWasmAsset),
    relaxedSimdWasmUrl: getAbsoluteUrl(relaxedSimdWasmAsset),
  });

  return {
    isIdle: () => isIdle,
    estimatePose(frame, timestampMs) {
      isIdle = false;
      worker.postMessage({ type: 'frame', frame, timestampMs }, [frame]);
    },
    terminate: () => worker.terminate(),
  };
}
