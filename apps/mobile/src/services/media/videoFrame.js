import { createVideoPlayer } from 'expo-video';

function waitUntilReady(player) {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error(`Cannot load the video: ${error?.message}`));
    });
  });
}

/** Returns the frame at `timeSec` as an expo-image source of at most `maxSize` pixels a side. */
export async function extractVideoFrame(uri, timeSec, maxSize) {
  const player = createVideoPlayer(uri);
  player.audioMixingMode = 'mixWithOthers';
  try {
    // On iOS a player returns no thumbnails until its source has loaded.
    await waitUntilReady(player);
    const sizeLimits = { maxWidth: maxSize, maxHeight: maxSize };
    const [thumbnail] = await player.generateThumbnailsAsync([timeSec], sizeLimits);
    return thumbnail;
  } finally {
    player.release();
  }
}
