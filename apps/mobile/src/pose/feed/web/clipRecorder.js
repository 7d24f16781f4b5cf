import { CLIP_BIT_RATE, createClipResult } from '../clip';

/** Records one clip at a time. A recording also ends, with its data, when its stream's track stops. */
export function createClipRecorder() {
  let activeRecorder = null;

  function record(stream, { maxDurationSec }) {
    return new Promise((resolve, reject) => {
      if (!stream) throw new Error('Cannot record a clip: the camera is not open');
      if (activeRecorder) throw new Error('Cannot record a clip: another one is being recorded');
      const recorder = new MediaRecorder(stream, { videoBitsPerSecond: CLIP_BIT_RATE });
      recorder.start();
      activeRecorder = recorder;

      const startMs = performance.now();
      let stopReason = 'stopped';
      const timeoutId = setTimeout(() => {
        stopReason = 'maxDuration';
        recorder.stop();
      }, maxDurationSec * 1000);

      // Without a timeslice this fires once, at the end, also after an error.
      recorder.ondataavailable = ({ data: blob }) => {
        clearTimeout(timeoutId);
        activeRecorder = null;
        if (blob.size === 0) {
          reject(new Error('MediaRecorder produced no data'));
          return;
        }
        const [mimeType] = blob.type.split(';');
        const uri = URL.createObjectURL(blob);
        resolve(createClipResult({ uri, mimeType, startMs, maxDurationSec, stopReason }));
      };
    });
  }

  return { record, stop: () => activeRecorder?.stop() };
}
