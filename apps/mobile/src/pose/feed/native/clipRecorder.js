import { File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';

import { StorageFullError } from '../../../services/media/mediaStore';
import { logger } from '../../../utils/logger';
import { CLIP_BIT_RATE, createClipResult } from '../clip';

// Leaves room to save the workout, and stays above the 50 MB at which CameraX aborts a recording.
export const RESERVED_DISK_BYTES = 100 * 1024 * 1024;
const MIN_CLIP_BYTES = CLIP_BIT_RATE / 8;
const START_TIMEOUT_MS = 1500;

const STOP_REASONS = {
  stopped: 'stopped',
  'max-duration-reached': 'maxDuration',
  'max-file-size-reached': 'storageFull',
};

const getUsableDiskBytes = () => Paths.availableDiskSpace - RESERVED_DISK_BYTES;
const isDiskFull = () => getUsableDiskBytes() < MIN_CLIP_BYTES;

/** Android leaves a recording pending while it gets no frames, which must not keep the camera open. */
async function stopRecorder(recorder, recordingStart) {
  let timeoutId;
  const timeout = new Promise((resolve) => {
    timeoutId = setTimeout(resolve, START_TIMEOUT_MS);
  });
  await Promise.race([recordingStart, timeout]);
  clearTimeout(timeoutId);
  // On Android this rejects if the recording has just ended, which its callbacks report.
  await recorder.stopRecording().catch(noop);
}

async function recordClip(videoOutput, maxDurationSec, stopRequest) {
  if (isDiskFull()) throw new StorageFullError();
  // A full disk ends a recording with an error, while reaching maxFileSize ends it cleanly.
  const recorder = await videoOutput.createRecorder({
    maxDuration: maxDurationSec,
    maxFileSize: getUsableDiskBytes(),
  });
  const uri = `file://${recorder.filePath}`;
  const startMs = performance.now();

  const stopReason = await new Promise((resolve, reject) => {
    // iOS reports an interrupted recording as an error, although it keeps what it has written.
    function handleError(error) {
      if (!new File(uri).size) {
        reject(error);
        return;
      }
      logger.error('The recording ended early; its file is kept', error);
      resolve(isDiskFull() ? 'storageFull' : 'stopped');
    }

    const handleFinish = (_filePath, reason) => resolve(STOP_REASONS[reason]);
    const recordingStart = recorder.startRecording(handleFinish, handleError).catch(reject);
    stopRequest.then(() => stopRecorder(recorder, recordingStart));
  });
  return createClipResult({ uri, mimeType: 'video/mp4', startMs, maxDurationSec, stopReason });
}

/** Records one clip at a time. `stop()` resolves once the clip's file is complete. */
export function createClipRecorder() {
  let activeClip = null;

  async function record(videoOutput, { maxDurationSec }) {
    if (activeClip) throw new Error('Cannot record a clip: another one is being recorded');
    let requestStop;
    const stopRequest = new Promise((resolve) => {
      requestStop = resolve;
    });
    activeClip = { requestStop, result: recordClip(videoOutput, maxDurationSec, stopRequest) };
    try {
      return await activeClip.result;
    } finally {
      activeClip = null;
    }
  }

  async function stop() {
    activeClip?.requestStop();
    // The caller of `record` receives the error.
    await activeClip?.result.catch(noop);
  }

  return { record, stop };
}
