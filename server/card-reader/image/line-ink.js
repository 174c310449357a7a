import { clamp, getMedian, getQuantile, interpolate } from '../statistics.js';
import { smoothRaster } from './sampling.js';

const CELL_WIDTH = 14;
const BACKGROUND_QUANTILE = 0.75;
const NOISE_SAMPLE_DISTANCE = 4;
const MAX_NOISE_RATIO = 0.045;
const MAX_SMOOTHING_PASSES = 3;
// Contrast is not amplified below this share of the expected one, or this multiple of the noise.
const MIN_CONTRAST_RATIO = 0.7;
const MIN_SIGNAL_TO_NOISE_RATIO = 5;
const MIN_GLARE_TRANSMISSION = 0.2;
const WHITE = 256;

/** The median brightness step along the blank rows above and below the text. */
function measureNoise({ pixels, width }, textRegion) {
  const steps = [];
  for (const y of [textRegion.top - 5, textRegion.bottom + 5]) {
    for (let x = textRegion.left; x < textRegion.right; x += 2) {
      steps.push(Math.abs(pixels[y * width + x] - pixels[y * width + x - NOISE_SAMPLE_DISTANCE]));
    }
  }
  return getMedian(steps);
}

function measureCell({ pixels, width, height }, left, textRegion) {
  const samples = [];
  let darkest = 255;
  for (let x = left; x < Math.min(width, left + CELL_WIDTH); x += 2) {
    for (let y = x % 5; y < height; y += 5) samples.push(pixels[y * width + x]);
    for (let y = textRegion.top; y < textRegion.bottom - 2; y += 2) {
      darkest = Math.min(darkest, (pixels[y * width + x] + pixels[(y + 2) * width + x]) / 2);
    }
  }
  return { background: getQuantile(samples, BACKGROUND_QUANTILE), darkest };
}

/** The background brightness and ink contrast of each cell, taking its neighbors into account. */
function measureLevels(raster, textRegion) {
  const cells = Array.from({ length: Math.ceil(raster.width / CELL_WIDTH) }, (_, index) =>
    measureCell(raster, index * CELL_WIDTH, textRegion),
  );
  const neighborhoods = cells.map((_, index) => cells.slice(Math.max(0, index - 1), index + 2));
  const backgrounds = neighborhoods.map((neighbors) =>
    getMedian(neighbors.map(({ background }) => background)),
  );
  const contrasts = neighborhoods.map((neighbors) =>
    Math.max(1, ...neighbors.map(({ background, darkest }) => background - darkest)),
  );
  const textCells = cells
    .slice(textRegion.left / CELL_WIDTH, Math.ceil(textRegion.right / CELL_WIDTH))
    .map(({ background, darkest }) => ({ background, contrast: Math.max(1, background - darkest) }))
    .sort((first, second) => second.contrast - first.contrast);
  return { backgrounds, contrasts, reference: textCells[Math.floor(textCells.length / 4)] };
}

/** Contrast falls both in a shadow (darker background) and in glare (brighter background). */
function getExpectedContrast(reference, background) {
  const shadowTransmission = background / Math.max(1, reference.background);
  const glareTransmission = (WHITE - background) / (WHITE - reference.background);
  return (
    reference.contrast *
    Math.min(shadowTransmission, Math.max(MIN_GLARE_TRANSMISSION, glareTransmission))
  );
}

function interpolateCells(values, x) {
  const position = clamp(x / CELL_WIDTH - 0.5, 0, values.length - 1.001);
  const index = Math.floor(position);
  return interpolate(values[index], values[index + 1], position - index);
}

/**
 * Converts one upright line of text to ink coverage (0 is background, 1 is ink), smoothing it in
 * proportion to its noise. Unlike `extractInk`, it keeps a noisy background at 0, so that the gaps
 * between letters can be measured.
 */
export function extractLineInk(lineRaster, textRegion) {
  let raster = lineRaster;
  let levels = measureLevels(raster, textRegion);
  let noise = measureNoise(raster, textRegion);
  for (let pass = 0; pass < MAX_SMOOTHING_PASSES; pass++) {
    if (noise <= MAX_NOISE_RATIO * levels.reference.contrast) break;
    raster = smoothRaster(raster);
    levels = measureLevels(raster, textRegion);
    noise = measureNoise(raster, textRegion);
  }

  const { width, height } = raster;
  const pixels = new Float32Array(width * height);
  for (let x = 0; x < width; x++) {
    const background = interpolateCells(levels.backgrounds, x);
    const contrast = Math.max(
      interpolateCells(levels.contrasts, x),
      MIN_CONTRAST_RATIO * getExpectedContrast(levels.reference, background),
      MIN_SIGNAL_TO_NOISE_RATIO * noise,
    );
    for (let index = x; index < pixels.length; index += width) {
      pixels[index] = clamp((background - raster.pixels[index]) / contrast, 0, 1);
    }
  }
  return { pixels, width, height };
}
