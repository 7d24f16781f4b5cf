import times from 'lodash/times';

/** Averages each byte of two packed pixels. The mask keeps a byte's low bit out of its neighbour. */
const averagePixels = (first, second) =>
  ((first & second) + (((first ^ second) >> 1) & 0x7f7f7f7f)) | 0;

/** Returns the first of the two source rows or columns that surround `targetIndex`. */
const getSourceIndex = (targetIndex, scale, sourceSize) =>
  Math.max(0, Math.min(sourceSize - 2, Math.floor((targetIndex + 0.5) * scale - 0.5)));

/**
 * Scales `source` into `target`, each `{ pixels, width, height }` with one Int32 a pixel. A target
 * pixel is the mean of 2x2 source pixels, because unsmoothed noise lowers the model's confidence.
 */
export function scalePixels(source, target) {
  const { pixels, width, height } = source;
  const scale = width / target.width;
  const sourceColumns = times(target.width, (column) => getSourceIndex(column, scale, width));
  const targetPixels = target.pixels;
  let targetOffset = 0;
  for (let row = 0; row < target.height; row++) {
    const rowOffset = getSourceIndex(row, scale, height) * width;
    for (let column = 0; column < target.width; column++) {
      const offset = rowOffset + sourceColumns[column];
      targetPixels[targetOffset++] = averagePixels(
        averagePixels(pixels[offset], pixels[offset + 1]),
        averagePixels(pixels[offset + width], pixels[offset + width + 1]),
      );
    }
  }
}
