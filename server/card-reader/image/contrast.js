import { getQuantile } from '../statistics.js';
import { resizeRegion } from './sampling.js';

const THRESHOLD_CELL_SIZE = 8;
const MIN_THRESHOLD_CONTRAST = 20;

/** The darkest and brightest value in each cell and its eight neighbors. */
function getLocalExtremes({ pixels, width, height }, cellWidth, cellHeight) {
  // Interpolation needs at least two cells on each axis.
  const columnCount = Math.max(2, Math.ceil(width / cellWidth));
  const rowCount = Math.max(2, Math.ceil(height / cellHeight));
  const minima = new Float32Array(columnCount * rowCount).fill(255);
  const maxima = new Float32Array(columnCount * rowCount);

  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      let minimum = 255;
      let maximum = 0;
      const right = Math.min(width, (column + 1) * cellWidth);
      const bottom = Math.min(height, (row + 1) * cellHeight);
      for (let y = row * cellHeight; y < bottom; y++) {
        // A checkerboard of the pixels is enough: strokes are longer than one pixel.
        for (let x = column * cellWidth + (y % 2); x < right; x += 2) {
          const value = pixels[y * width + x];
          if (value < minimum) minimum = value;
          if (value > maximum) maximum = value;
        }
      }
      for (let y = Math.max(0, row - 1); y < Math.min(rowCount, row + 2); y++) {
        for (let x = Math.max(0, column - 1); x < Math.min(columnCount, column + 2); x++) {
          const index = y * columnCount + x;
          minima[index] = Math.min(minima[index], minimum);
          maxima[index] = Math.max(maxima[index], maximum);
        }
      }
    }
  }
  return { minima, maxima, columnCount, rowCount };
}

/**
 * Converts brightness to ink coverage (0 is background, 1 is ink) by a local contrast stretch,
 * which undoes dim light, shadows and partial glare. Contrast below `minContrastRatio` of the
 * raster's highest, or below `minContrast` gray levels, is not amplified to full ink.
 */
export function extractInk(raster, { cellWidth, cellHeight, minContrastRatio, minContrast = 1 }) {
  const { width, height } = raster;
  const { minima, maxima, columnCount, rowCount } = getLocalExtremes(raster, cellWidth, cellHeight);
  const cellContrasts = maxima.map((maximum, index) => maximum - minima[index]);
  const contrastFloor = Math.max(minContrast, minContrastRatio * Math.max(...cellContrasts));

  const region = { left: 0, top: 0, right: width / cellWidth, bottom: height / cellHeight };
  const upsampleCells = (pixels) =>
    resizeRegion({ pixels, width: columnCount, height: rowCount }, region, width, height).pixels;
  const backgrounds = upsampleCells(maxima);
  const contrasts = upsampleCells(cellContrasts.map((value) => Math.max(value, contrastFloor)));

  const pixels = new Float32Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = (backgrounds[index] - raster.pixels[index]) / contrasts[index];
  }
  return { pixels, width, height };
}

/** Bernsen's method: 1 where a pixel is below `thresholdPosition` (0 to 1) of the local range. */
export function binarizeRaster(raster, thresholdPosition) {
  const { pixels, width, height } = raster;
  const { minima, maxima, columnCount } = getLocalExtremes(
    raster,
    THRESHOLD_CELL_SIZE,
    THRESHOLD_CELL_SIZE,
  );
  const contrasts = maxima.map((maximum, index) => maximum - minima[index]);
  const noiseContrast = getQuantile(
    contrasts.filter((_, index) => index % 11 === 0),
    0.2,
  );
  const minContrast = Math.max(MIN_THRESHOLD_CONTRAST, 1.5 * noiseContrast);
  const thresholds = contrasts.map((contrast, index) =>
    contrast < minContrast ? 0 : minima[index] + thresholdPosition * contrast,
  );

  const mask = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const firstCell = Math.floor(y / THRESHOLD_CELL_SIZE) * columnCount;
    for (let column = 0; column < columnCount; column++) {
      const threshold = thresholds[firstCell + column];
      if (threshold === 0) continue;
      const end = y * width + Math.min(width, (column + 1) * THRESHOLD_CELL_SIZE);
      for (let index = y * width + column * THRESHOLD_CELL_SIZE; index < end; index++) {
        if (pixels[index] < threshold) mask[index] = 1;
      }
    }
  }
  return mask;
}
