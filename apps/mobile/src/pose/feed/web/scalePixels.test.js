import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { scalePixels } from './scalePixels';

const createImage = (width, height, pixel = 0) => ({
  pixels: new Int32Array(width * height).fill(pixel),
  width,
  height,
});

test('halving averages each channel over a 2x2 block', () => {
  const bytes = Uint8Array.from(
    [
      [0, 255, 8, 255],
      [40, 255, 0, 255],
      [80, 255, 0, 255],
      [120, 255, 0, 255],
    ].flat(),
  );
  const target = createImage(1, 1);

  scalePixels({ pixels: new Int32Array(bytes.buffer), width: 2, height: 2 }, target);

  expect([...new Uint8Array(target.pixels.buffer)]).toEqual([60, 255, 2, 255]);
});

test('halving keeps each block in its position', () => {
  const rows = [
    [1, 1, 2, 2],
    [1, 1, 2, 2],
    [3, 3, 4, 4],
    [3, 3, 4, 4],
  ];
  const target = createImage(2, 2);

  scalePixels({ pixels: Int32Array.from(rows.flat()), width: 4, height: 4 }, target);

  expect([...target.pixels]).toEqual([1, 2, 3, 4]);
});

test('a uniform image stays uniform at any scale, up to its edges', () => {
  const sizeArbitrary = fc.integer({ min: 2, max: 24 });
  fc.assert(
    fc.property(sizeArbitrary, sizeArbitrary, fc.integer(), (sourceSize, targetSize, pixel) => {
      const target = createImage(targetSize, targetSize);
      scalePixels(createImage(sourceSize, sourceSize, pixel), target);
      expect(new Set(target.pixels)).toEqual(new Set([pixel]));
    }),
  );
});
