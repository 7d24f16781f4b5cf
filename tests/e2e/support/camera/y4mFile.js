import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

const RGB_CHANNEL_COUNT = 3;

/** Converts to planar YUV 4:2:0 with the limited-range BT.601 coefficients. */
function convertToI420(rgbPixels, width, height) {
  const lumaPlane = Buffer.alloc(width * height);
  const blueDifferencePlane = Buffer.alloc(lumaPlane.length / 4);
  const redDifferencePlane = Buffer.alloc(lumaPlane.length / 4);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const lumaIndex = row * width + column;
      const chromaIndex = Math.floor(row / 2) * (width / 2) + Math.floor(column / 2);
      const red = rgbPixels[lumaIndex * RGB_CHANNEL_COUNT];
      const green = rgbPixels[lumaIndex * RGB_CHANNEL_COUNT + 1];
      const blue = rgbPixels[lumaIndex * RGB_CHANNEL_COUNT + 2];
      lumaPlane[lumaIndex] = 16 + 0.257 * red + 0.504 * green + 0.098 * blue;
      blueDifferencePlane[chromaIndex] = 128 - 0.148 * red - 0.291 * green + 0.439 * blue;
      redDifferencePlane[chromaIndex] = 128 + 0.439 * red - 0.368 * green - 0.071 * blue;
    }
  }
  return [lumaPlane, blueDifferencePlane, redDifferencePlane];
}

/** Returns the bytes of a Y4M video whose only frame is the SVG document. */
export async function encodeY4m(svg) {
  const { data, info } = await sharp(Buffer.from(svg))
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const header = `YUV4MPEG2 W${info.width} H${info.height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), ...convertToI420(data, info.width, info.height)]);
}

/** Chromium keeps the file open and crashes on a short read, so it is never truncated or replaced. */
export const overwriteInPlace = (path, bytes) => writeFile(path, bytes, { flag: 'r+' });
