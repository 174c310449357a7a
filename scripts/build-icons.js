import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { colors } from '../src/styles/colors.js';

const ICONS = [
  { name: 'icon', size: 1024, logoSize: 700, background: colors.night },
  // Android masks everything outside the central two thirds of an adaptive icon.
  { name: 'adaptive-icon', size: 1024, logoSize: 500 },
  { name: 'splash', size: 512, logoSize: 512 },
  { name: 'favicon', size: 64, logoSize: 64 },
];

const logo = await readFile('assets/images/logo.svg');

for (const { name, size, logoSize, background } of ICONS) {
  const margin = (size - logoSize) / 2;
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  await sharp(logo)
    .resize(logoSize)
    .flatten(background ? { background } : false)
    .extend({ ...margins, background: background ?? 'transparent' })
    .toFile(`assets/images/${name}.png`);
}
