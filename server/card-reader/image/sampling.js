import { clamp } from '../statistics.js';
import { toPhotoPoint } from './geometry.js';

/** @typedef {{ pixels: ArrayLike<number>, width: number, height: number }} Raster Row-major. */

const PYRAMID_LEVEL_COUNT = 4;

function halveRaster({ pixels: source, width: sourceWidth, height: sourceHeight }) {
  const width = Math.floor(sourceWidth / 2);
  const height = Math.floor(sourceHeight / 2);
  const pixels = Buffer.alloc(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const top = 2 * (y * sourceWidth + x);
      const bottom = top + sourceWidth;
      const sum = source[top] + source[top + 1] + source[bottom] + source[bottom + 1];
      pixels[y * width + x] = (sum + 2) >> 2;
    }
  }
  return { pixels, width, height };
}

/** A mipmap: sampling from the level of matching size averages out sensor noise and aliasing. */
export function createPyramid(raster) {
  const levels = [raster];
  while (levels.length < PYRAMID_LEVEL_COUNT) levels.push(halveRaster(levels.at(-1)));
  return { width: raster.width, height: raster.height, levels };
}

function interpolatePixel({ pixels, width, height }, x, y) {
  const clampedX = clamp(x - 0.5, 0, width - 1.001);
  const clampedY = clamp(y - 0.5, 0, height - 1.001);
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const top = row * width + column;
  const bottom = top + width;
  const topValue = pixels[top] + (pixels[top + 1] - pixels[top]) * (clampedX - column);
  const bottomValue = pixels[bottom] + (pixels[bottom + 1] - pixels[bottom]) * (clampedX - column);
  return topValue + (bottomValue - topValue) * (clampedY - row);
}

/** Resamples `box` to an upright raster. Points outside the photo repeat its edge. */
export function sampleBox(photo, box, width, height) {
  const stepX = box.width / width;
  const stepY = box.height / height;
  const idealLevel = Math.log2(Math.min(stepX, stepY));
  const levelIndex = clamp(Math.floor(idealLevel + 0.25), 0, photo.levels.length - 1);
  const level = photo.levels[levelIndex];
  const scale = 2 ** -levelIndex;
  const deltaX = stepX * Math.cos(box.angle);
  const deltaY = stepX * Math.sin(box.angle);

  const pixels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = toPhotoPoint(box, (stepX - box.width) / 2, (row + 0.5) * stepY - box.height / 2);
    for (let column = 0; column < width; column++) {
      const x = (start.x + column * deltaX) * scale;
      const y = (start.y + column * deltaY) * scale;
      pixels[row * width + column] = interpolatePixel(level, x, y);
    }
  }
  return { pixels, width, height };
}

/** Resamples an axis-aligned region of `raster` to the given size. */
export function resizeRegion(raster, { left, top, right, bottom }, width, height) {
  const pixels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const y = top + ((row + 0.5) * (bottom - top)) / height;
    for (let column = 0; column < width; column++) {
      const x = left + ((column + 0.5) * (right - left)) / width;
      pixels[row * width + column] = interpolatePixel(raster, x, y);
    }
  }
  return { pixels, width, height };
}

/** A 3 × 3 binomial blur. */
export function smoothRaster({ pixels: source, width, height }) {
  const convolve = (input, stride) => {
    const output = input.slice();
    for (let index = stride; index < input.length - stride; index++) {
      output[index] = (input[index - stride] + 2 * input[index] + input[index + stride]) / 4;
    }
    return output;
  };
  return { pixels: convolve(convolve(source, 1), width), width, height };
}
