import { Semaphore } from 'async-mutex';

import { extractVideoFrame } from './videoFrame';

const THUMBNAIL_MAX_SIZE = 480;
// A phone has few hardware video decoders, and the camera and the player need some of them.
const MAX_CONCURRENT_DECODERS = 2;

const decoderSemaphore = new Semaphore(MAX_CONCURRENT_DECODERS);

/** Returns an expo-image source, or null when `signal` aborts before decoding starts. */
export function createClipThumbnail(uri, durationSec, signal) {
  // At either end of a clip the user is reaching for the phone.
  const timeSec = Math.floor(durationSec / 2);
  return decoderSemaphore.runExclusive(() =>
    signal.aborted ? null : extractVideoFrame(uri, timeSec, THUMBNAIL_MAX_SIZE),
  );
}
