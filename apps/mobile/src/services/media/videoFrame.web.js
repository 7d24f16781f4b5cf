function seekVideo(video, uri, timeSec) {
  return new Promise((resolve, reject) => {
    video.onloadeddata = () => {
      video.currentTime = timeSec;
    };
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(`Cannot decode ${uri}: ${video.error.message}`));
    video.preload = 'auto';
    video.src = uri;
  });
}

/** expo-video generates no thumbnails in a browser, so the frame is drawn to a canvas. */
export async function extractVideoFrame(uri, timeSec, maxSize) {
  const video = document.createElement('video');
  try {
    await seekVideo(video, uri, timeSec);
    const scale = Math.min(1, maxSize / Math.max(video.videoWidth, video.videoHeight));
    const canvas = document.createElement('canvas');
    canvas.width = video.videoWidth * scale;
    canvas.height = video.videoHeight * scale;
    canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
    return { uri: canvas.toDataURL('image/jpeg') };
  } finally {
    // Releases the decoder.
    video.removeAttribute('src');
    video.load();
  }
}
