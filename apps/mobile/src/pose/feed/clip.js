/** In bits a second. A minute of video takes about 19 MB. */
export const CLIP_BIT_RATE = 2_500_000;

/**
 * Describes a clip that has just ended. The duration is timed from `startMs`, a value of
 * performance.now(), because no recorder reports it reliably once it has stopped.
 */
export function createClipResult({ uri, mimeType, startMs, maxDurationSec, stopReason }) {
  const elapsedSec = Math.max(Math.round((performance.now() - startMs) / 1000), 1);
  return { file: { uri, mimeType, durationSec: Math.min(elapsedSec, maxDurationSec) }, stopReason };
}
