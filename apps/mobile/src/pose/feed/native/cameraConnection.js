import { Mutex } from 'async-mutex';
import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import { logger } from '../../../utils/logger';

const FRAME_RATE = 30;
// The app pauses in the background anyway, and iOS ends this interruption on return.
const BACKGROUND_INTERRUPTION = 'video-device-not-available-in-background';

// On Android, closing any session unbinds every session's outputs, so all steps run in call order.
const sessionMutex = new Mutex();

async function configureSession(session, device, { previewOutput, frameOutput, videoOutput }) {
  const configureOutputs = (...outputs) =>
    session.configure([
      {
        input: device,
        outputs,
        constraints: [{ fps: FRAME_RATE }, { resolutionBias: frameOutput }],
      },
    ]);
  // Only the front camera's preview is mirrored, never a frame or a clip.
  const preview = { output: previewOutput, mirrorMode: 'auto' };
  const frames = { output: frameOutput, mirrorMode: 'off' };

  if (videoOutput) {
    try {
      return await configureOutputs(preview, frames, { output: videoOutput, mirrorMode: 'off' });
    } catch (error) {
      logger.error('The camera refused a video output; counting runs without it', error);
    }
  }
  return configureOutputs(preview, frames);
}

/**
 * Owns one camera session. VisionCamera's own useCamera hook leaves a failed configuration
 * unreported, and takes one mirror mode for all outputs.
 *
 * @param {(state: 'open' | 'missing' | 'interrupted' | 'failed') => void} onStateChange
 *   An interruption ends by itself. After 'failed' the caller must close and open again.
 */
export function createCameraConnection(onStateChange) {
  let session = null;
  let subscriptions = [];

  function reportFailure(error) {
    logger.error('The camera session failed', error);
    onStateChange('failed');
  }

  function handleInterruption(reason) {
    if (reason !== BACKGROUND_INTERRUPTION) onStateChange('interrupted');
  }

  async function openSession(position, outputs) {
    const device = await getDefaultCameraDevice(position);
    if (!device) {
      onStateChange('missing');
      return;
    }
    session ??= await VisionCamera.createCameraSession(false);
    subscriptions = [
      session.addOnStartedListener(() => onStateChange('open')),
      session.addOnErrorListener(reportFailure),
      session.addOnInterruptionStartedListener(handleInterruption),
      session.addOnInterruptionEndedListener(() => onStateChange('open')),
    ];
    await configureSession(session, device, outputs);
    await session.start();
  }

  async function closeSession(onBeforeClose) {
    for (const subscription of subscriptions.splice(0)) subscription.remove();
    await onBeforeClose();
    await session?.stop();
  }

  async function disposeSession() {
    const closedSession = session;
    session = null;
    await closedSession?.configure([]);
    closedSession?.dispose();
  }

  const enqueue = (step) => sessionMutex.runExclusive(step).catch(reportFailure);

  return {
    open: (position, outputs) => enqueue(() => openSession(position, outputs)),
    close: (onBeforeClose) => enqueue(() => closeSession(onBeforeClose)),
    dispose: () => enqueue(disposeSession),
  };
}
