import { clamp, interpolate } from '../statistics.js';
import { toPhotoPoint } from './geometry.js';

/** @typedef {{ pixels: ArrayLike<number>, width: number, height: number }} Raster Row-major. */

const PYRAMID_LEVEL_COUNT = 5;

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

function interpolatePixel(pixels, width, height, x, y) {
  const clampedX = clamp(x - 0.5, 0, width - 1.001);
  const clampedY = clamp(y - 0.5, 0, height - 1.001);
  const column = clampedX | 0;
  const row = clampedY | 0;
  const top = row * width + column;
  return interpolate(
    interpolate(pixels[top], pixels[top + 1], clampedX - column),
    interpolate(pixels[top + width], pixels[top + width + 1], clampedX - column),
    clampedY - row,
  );
}

/** Resamples `box` to an upright raster. Points outside the photo repeat its edge. */
export function sampleBox(photo, box, width, height) {
  const stepX = box.width / width;
  const stepY = box.height / height;
  const idealLevel = Math.log2(Math.min(stepX, stepY));
  const levelIndex = clamp(Math.floor(idealLevel + 0.25), 0, photo.levels.length - 1);
  const { pixels: source, width: sourceWidth, height: sourceHeight } = photo.levels[levelIndex];
  const scale = 2 ** -levelIndex;
  const deltaX = stepX * Math.cos(box.angle);
  const deltaY = stepX * Math.sin(box.angle);

  const pixels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = toPhotoPoint(box, (stepX - box.width) / 2, (row + 0.5) * stepY - box.height / 2);
    for (let column = 0; column < width; column++) {
      const x = (start.x + column * deltaX) * scale;
      const y = (start.y + column * deltaY) * scale;
      pixels[row * width + column] = interpolatePixel(source, sourceWidth, sourceHeight, x, y);
    }
  }
  return { pixels, width, height };
}

/** For each of `count` samples from `start` to `end`: the pixel before it and its distance. */
function getSamplePositions(start, end, count, size) {
  const indexes = new Int32Array(count);
  const fractions = new Float32Array(count);
  for (let sample = 0; sample < count; sample++) {
    const position = clamp(start + ((sample + 0.5) * (end - start)) / count - 0.5, 0, size - 1.001);
    indexes[sample] = position;
    fractions[sample] = position - indexes[sample];
  }
  return { indexes, fractions };
}

/** Resamples an axis-aligned region of `raster` to the given size, first along x, then along y. */
export function resizeRegion(raster, { left, top, right, bottom }, width, height) {
  const source = raster.pixels;
  const columns = getSamplePositions(left, right, width, raster.width);
  const resizedRows = new Float32Array(width * raster.height);
  for (let y = 0; y < raster.height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * raster.width + columns.indexes[x];
      resizedRows[y * width + x] = interpolate(
        source[index],
        source[index + 1],
        columns.fractions[x],
      );
    }
  }

  const rows = getSamplePositions(top, bottom, height, raster.height);
  const pixels = new Float32Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = rows.indexes[y] * width;
    const fraction = rows.fractions[y];
    for (let x = 0; x < width; x++) {
      pixels[y * width + x] = interpolate(
        resizedRows[start + x],
        resizedRows[start + width + x],
        fraction,
      );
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
