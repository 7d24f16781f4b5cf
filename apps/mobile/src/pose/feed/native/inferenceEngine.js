import { Asset } from 'expo-asset';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { createResizer, isResizerAvailable } from 'react-native-vision-camera-resizer';

import modelAsset from '../../../../assets/models/movenet-lightning.tflite';
import { FRAME_LONG_SIDE } from '../../pipeline/modelSpec';

// The camera is asked for 4:3. A frame of another shape is letterboxed, exactly as its preview is.
const FRAME_SHORT_SIDE = (FRAME_LONG_SIDE * 3) / 4;
const RESIZER_OPTIONS = {
  channelOrder: 'rgb',
  dataType: 'uint8',
  pixelLayout: 'interleaved',
  scaleMode: 'contain',
};

// Creating a model blocks the JavaScript thread, and fast-tflite never frees a delegate, so each
// model and resizer is created once and kept.
const resourceCache = new Map();

function loadOnce(key, loadResource) {
  if (!resourceCache.has(key)) {
    const resourcePromise = loadResource();
    resourceCache.set(key, resourcePromise);
    resourcePromise.catch(() => resourceCache.delete(key));
  }
  return resourceCache.get(key);
}

async function loadModel(delegates) {
  // In an Android release build the model is a raw resource, which fast-tflite cannot open.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  return loadTensorflowModel({ url: localUri }, delegates);
}

async function createResizers() {
  const [landscape, portrait] = await Promise.all([
    createResizer({ ...RESIZER_OPTIONS, width: FRAME_LONG_SIDE, height: FRAME_SHORT_SIDE }),
    createResizer({ ...RESIZER_OPTIONS, width: FRAME_SHORT_SIDE, height: FRAME_LONG_SIDE }),
  ]);
  return { landscape, portrait };
}

/** Lists the ways to run the model on this phone, fastest first. No delegates means the CPU. */
export function listEngineConfigs() {
  if (Platform.OS === 'ios') {
    return [
      { delegates: ['core-ml'], usesResizer: true },
      { delegates: [], usesResizer: true },
    ];
  }
  // The resizer needs Android 9 and Vulkan extensions.
  const usesResizer = isResizerAvailable();
  return [
    { delegates: ['android-gpu'], usesResizer },
    { delegates: [], usesResizer },
    ...(usesResizer ? [{ delegates: [], usesResizer: false }] : []),
  ];
}

/** Resolves with `{ model, resizers }`. `resizers` is null when the config uses none. */
export async function loadEngine({ delegates, usesResizer }) {
  const resizers = usesResizer ? await loadOnce('resizers', createResizers) : null;
  const model = await loadOnce(`model:${delegates}`, () => loadModel(delegates));
  return { model, resizers };
}
