import { createVideoPlayer } from 'expo-video';

/** Returns the frame at `timeSec` as an expo-image source of at most `maxSize` pixels a side. */
export async function extractVideoFrame(uri, timeSec, maxSize) {
  const player = createVideoPlayer(null);
  player.audioMixingMode = 'mixWithOthers';
  try {
    // On iOS there are no thumbnails until the source has loaded, which the constructor does not await.
    await player.replaceAsync(uri);
    const sizeLimits = { maxWidth: maxSize, maxHeight: maxSize };
    const [thumbnail] = await player.generateThumbnailsAsync([timeSec], sizeLimits);
    return thumbnail;
  } finally {
    player.release();
  }
}
