import { EventEmitter } from 'node:events';

import noop from 'lodash/noop';

import { HostObject } from './fakeWorkletRuntime';

const createDefaultState = () => ({
  permissionStatus: 'authorized',
  statusAfterPrompt: 'authorized',
  cameraPositions: ['front', 'back'],
  maxOutputCount: 3,
  isResizerAvailable: true,
  isRecorderStalled: false,
  // Where a hardware delegate throws: 'load', 'run' or null.
  delegateFailure: null,
  // Takes the input as a Float32Array, and returns the outputs as Float32Arrays.
  runModel: null,

  events: new EventEmitter(),
  orientations: { device: 'up', interface: 'up' },
  connection: null,
  isSessionRunning: false,
  recorder: null,
  lastRunDelegates: null,
});

/** The camera and TFLite hardware behind Nitro. Tests set its first fields and read the others. */
export const fakePhone = createDefaultState();

export const resetFakePhone = () => Object.assign(fakePhone, createDefaultState());

const createSubscriber = (eventName) => (listener) => {
  fakePhone.events.on(eventName, listener);
  return { remove: () => fakePhone.events.off(eventName, listener) };
};

const createSession = () => ({
  async configure([connection = null]) {
    if (connection?.outputs.length > fakePhone.maxOutputCount) {
      throw new Error('No supported surface combination');
    }
    fakePhone.connection = connection;
  },
  async start() {
    fakePhone.isSessionRunning = true;
    fakePhone.events.emit('started');
  },
  async stop() {
    fakePhone.isSessionRunning = false;
  },
  dispose: noop,
  addOnStartedListener: createSubscriber('started'),
  addOnErrorListener: createSubscriber('sessionError'),
  addOnInterruptionStartedListener: createSubscriber('interruptionStarted'),
  addOnInterruptionEndedListener: createSubscriber('interruptionEnded'),
});

const createOrientationManager = (source) => ({
  get currentOrientation() {
    return fakePhone.orientations[source];
  },
  startOrientationUpdates: createSubscriber(`${source}Orientation`),
  stopOrientationUpdates: () => fakePhone.events.removeAllListeners(`${source}Orientation`),
});

async function createRecorder(settings) {
  fakePhone.recorder = {
    settings,
    filePath: '/cache/clip.mp4',
    async startRecording(onFinished, onError) {
      this.finish = (reason) => onFinished(this.filePath, reason);
      this.fail = onError;
      if (fakePhone.isRecorderStalled) await new Promise(noop);
    },
    async stopRecording() {
      if (fakePhone.isSessionRunning) this.finish('stopped');
      else this.fail(new Error('The session stopped during the recording'));
    },
  };
  return fakePhone.recorder;
}

const cameraFactory = {
  get cameraPermissionStatus() {
    return fakePhone.permissionStatus;
  },
  async requestCameraPermission() {
    if (fakePhone.permissionStatus === 'not-determined') {
      fakePhone.permissionStatus = fakePhone.statusAfterPrompt;
    }
    return fakePhone.permissionStatus === 'authorized';
  },
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: noop,
    getDefaultCamera: (position) =>
      fakePhone.cameraPositions.includes(position) ? { position } : undefined,
  }),
  createCameraSession: async () => createSession(),
  createOrientationManager,
  createPreviewOutput: () => new HostObject({ kind: 'preview' }),
  createVideoOutput: (options) => new HostObject({ kind: 'video', options, createRecorder }),
  createFrameOutput: (options) =>
    new HostObject({
      kind: 'frame',
      options,
      thread: new HostObject({ id: 'frames' }),
      setOnFrameDroppedCallback: noop,
      setOnFrameCallback(onFrame) {
        this.onFrame = onFrame;
      },
    }),
};

/** Like the real resizer, it has one output buffer. A fake frame already has the output's size. */
async function createResizer({ width, height }) {
  let isBufferInUse = false;
  return new HostObject({
    resize(frame) {
      if (isBufferInUse) throw new Error('Previous GPUFrame is still in-use');
      isBufferInUse = true;
      return {
        width,
        height,
        getPixelBuffer: () => frame.rgbPixels.buffer,
        dispose() {
          isBufferInUse = false;
        },
      };
    },
  });
}

function createModel(_modelData, delegates) {
  const isFailing = (stage) => delegates.length > 0 && fakePhone.delegateFailure === stage;
  if (isFailing('load')) throw new Error('Failed to create TFLite interpreter!');
  return new HostObject({
    runSync([inputBuffer]) {
      if (isFailing('run')) throw new Error('Failed to run TFLite Model!');
      fakePhone.lastRunDelegates = delegates;
      return fakePhone.runModel(new Float32Array(inputBuffer)).map(({ buffer }) => buffer);
    },
  });
}

export const hybridObjects = {
  CameraFactory: cameraFactory,
  WorkletQueueFactory: { wrapThreadInQueue: noop },
  ResizerFactory: { isAvailable: () => fakePhone.isResizerAvailable, createResizer },
  AssetLoader: { loadAsset: async () => new ArrayBuffer(0) },
  TfliteModule: { createModel },
};
