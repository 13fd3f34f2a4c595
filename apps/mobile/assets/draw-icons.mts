// Redraws every icon and the splash picture: npx tsx apps/mobile/assets/draw-icons.mts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { PALETTES } from '../src/theme/tokens';

const { green, page } = PALETTES.light;
const { amber } = PALETTES.dark;

/** A mountain that has lost part of its flank, and three stones on their way down. In a square of 100. */
const mark = (hill: string, stones: string) => `
  <path d="M17 73 40 26l8.5 14.5C46 53 54 66 70 73z" fill="${hill}" stroke="${hill}" stroke-width="4" stroke-linejoin="round"/>
  <g fill="${stones}" stroke="${stones}" stroke-width="2.5" stroke-linejoin="round">
    <path d="m56 37 3.5-1.5 2 3.5-2.5 2.5-3-1z"/>
    <path d="m60 50 5-2.5 4 3.5-1.5 5.5-5.5 .5z"/>
    <path d="m73.5 60 6.5-2.5 5.5 4.5-1 7-7 1.5-4.5-4z"/>
  </g>`;

const contours = [20, 34, 48, 62]
  .map((radius) => `<circle cx="100" r="${radius}" fill="none" stroke="${page}" stroke-opacity=".14"/>`)
  .join('');

const scaled = (drawing: string, scale: number) =>
  `<g transform="translate(50 50) scale(${scale}) translate(-51 -51)">${drawing}</g>`;
const svg = (content: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>\n`;

const square = svg(
  `<rect width="100" height="100" fill="${green}"/>${contours}${scaled(mark(page, amber), 0.9)}`,
);
const rounded = svg(
  `<rect width="100" height="100" rx="22" fill="${green}"/>${scaled(mark(page, amber), 1)}`,
);

// Android's launcher may crop an icon to the middle 61% of its width.
const PICTURES = [
  { file: 'icon.png', px: 1024, drawing: square },
  { file: 'icon-foreground.png', px: 432, drawing: svg(scaled(mark(page, amber), 0.7)) },
  { file: 'icon-monochrome.png', px: 432, drawing: svg(scaled(mark(page, page), 0.7)) },
  { file: 'splash.png', px: 512, drawing: rounded },
  { file: '../public/icon-192.png', px: 192, drawing: square },
  { file: '../public/icon-512.png', px: 512, drawing: square },
];

for (const { file, px, drawing } of PICTURES) {
  await sharp(Buffer.from(drawing), { density: px })
    .resize(px)
    .png({ palette: true })
    .toFile(join(import.meta.dirname, file));
}
await writeFile(join(import.meta.dirname, '../public/icon.svg'), rounded);

// The app's configuration is read by plain Node, which cannot import the theme.
const grounds = { icon: green, lightSplash: page, darkSplash: PALETTES.dark.page };
await writeFile(join(import.meta.dirname, 'grounds.json'), `${JSON.stringify(grounds, null, 2)}\n`);
