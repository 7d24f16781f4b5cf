/** A browser prompts only when a camera is opened. Resolves with whether one could be opened. */
export async function requestCameraPermission() {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch {
    return false;
  }
}

/** A page cannot open the browser's site settings. */
export const openCameraSettings = null;
