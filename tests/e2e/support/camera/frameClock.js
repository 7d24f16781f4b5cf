/**
 * The gray levels of the square in a frame's top left corner. The frames of a movement alternate
 * between `even` and `odd`, so that the page can tell a new frame from a repeated one.
 */
export const MARKERS = { still: 0, even: 120, odd: 240 };
const MARKER_SIZE = 16;

/** The video time between two frames. */
export const FRAME_STEP_MS = 160;

export function drawMarker(level) {
  return `<rect width="${MARKER_SIZE}" height="${MARKER_SIZE}" fill="rgb(${level},${level},${level})"/>`;
}

/** Runs in the page, between the app and its pose worker. */
function patchWorker({ markers, markerSize, frameStepMs }) {
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
  let clockMs = 0;
  let previousMarker = null;
  let waiter = null;

  function readMarker(frame) {
    context.drawImage(frame, -markerSize / 2, -markerSize / 2);
    const [level] = context.getImageData(0, 0, 1, 1).data;
    return Math.round(level / markers.even) * markers.even;
  }

  window.Worker = class extends Worker {
    postMessage(message, transferList) {
      if (message.type !== 'frame') return super.postMessage(message, transferList);
      const marker = readMarker(message.frame);
      const isRepeatedFrame = marker !== markers.still && marker === previousMarker;
      clockMs += isRepeatedFrame ? 1 : frameStepMs;
      previousMarker = marker;
      if (waiter?.marker === marker)
        this.addEventListener('message', waiter.resolve, { once: true });
      return super.postMessage({ ...message, timestampMs: clockMs }, transferList);
    }
  };

  window.waitForInference = (marker) =>
    new Promise((resolve) => {
      waiter = { marker, resolve: () => resolve() };
    });
}

/**
 * Stamps the frames that the app sends to its pose worker with video time instead of wall time, so a
 * rep lasts equally long on any machine.
 */
export function installFrameClock(page) {
  return page.addInitScript(patchWorker, {
    markers: MARKERS,
    markerSize: MARKER_SIZE,
    frameStepMs: FRAME_STEP_MS,
  });
}

/** Resolves once the app has received the pose of one more frame that carries `marker`. */
export function waitForInference(page, marker) {
  return page.evaluate((level) => window.waitForInference(level), marker);
}
