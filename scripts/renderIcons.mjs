// Renders the app icon, the splash logo and the favicon from the logo in brand.json.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';

const APP_DIRECTORY = join(import.meta.dirname, '../apps/mobile');
const brand = JSON.parse(await readFile(join(APP_DIRECTORY, 'src/config/brand.json'), 'utf8'));

const IMAGES = [
  { fileName: 'icon.png', pixelSize: 1024, logoScale: 0.74, isOpaque: true },
  // Android masks an adaptive icon to the central 66 of 108 dp.
  { fileName: 'logo.png', pixelSize: 1024, logoScale: 0.52, isOpaque: false },
  { fileName: 'favicon.png', pixelSize: 64, logoScale: 0.95, isOpaque: true },
];

function drawLogo({ pixelSize, logoScale }) {
  const { size, strokeWidth, bodyPath, head } = brand.logo;
  const viewSize = size / logoScale;
  const origin = (size - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <path d="${bodyPath}" fill="none" stroke="${brand.ink}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="${head.cx}" cy="${head.cy}" r="${head.r}" fill="${brand.flame}"/>
  </svg>`;
}

for (const image of IMAGES) {
  await sharp(Buffer.from(drawLogo(image)))
    .flatten(image.isOpaque && { background: brand.canvas })
    .toFile(join(APP_DIRECTORY, 'assets', image.fileName));
}
