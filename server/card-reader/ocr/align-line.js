import { extractInk } from '../image/contrast.js';
import { translateBox } from '../image/geometry.js';
import { sampleBox, smoothRaster } from '../image/sampling.js';
import { findMaximum, getQuantile } from '../statistics.js';

const RASTER_HEIGHT = 40;
const VERTICAL_MARGIN_RATIO = 1.4;
const CONTRAST_OPTIONS = { cellWidth: 16, cellHeight: RASTER_HEIGHT, minContrastRatio: 0.3 };
const MIN_INK = 0.45;
const MAX_INK = 0.7;
const MAX_SHEAR = 0.3;
const SHEAR_TOLERANCE = 0.08;
const MAX_SLOPE = 0.08;
const MAX_BASELINE_DRIFT = 12;

/** The inked pixels as parallel arrays, with coordinates relative to the center of the raster. */
function getInkPoints({ pixels, width, height }) {
  const points = { xs: [], ys: [], weights: [] };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (pixels[y * width + x] <= MIN_INK) continue;
      points.xs.push(x - width / 2);
      points.ys.push(y - height / 2);
      points.weights.push(Math.min(MAX_INK, pixels[y * width + x]) - MIN_INK);
    }
  }
  return points;
}

/** A histogram of `positions - slope * distances`, with 0 in the middle bin. */
function projectPoints({ positions, distances, weights, binCount }, slope) {
  const profile = new Float32Array(binCount);
  for (let index = 0; index < weights.length; index++) {
    const bin = Math.floor(positions[index] - slope * distances[index] + binCount / 2 + 0.5);
    if (bin >= 0 && bin < binCount) profile[bin] += weights[index];
  }
  return profile;
}

/** Highest when the projection runs along the strokes and so concentrates them in few bins. */
function getEnergy(profile) {
  return profile.reduce((sum, value) => sum + value * value, 0);
}

/** A coarse search, then a fine one, for the slope that gives the sharpest projection. */
function findBestSlope(projection, maxDeviation, center = 0) {
  const toSlope = (step) => center + (step * maxDeviation) / 7;
  const findBestStep = (steps) =>
    findMaximum(steps, (step) => getEnergy(projectPoints(projection, toSlope(step))));
  const coarseStep = findBestStep([0, -2, 2, -4, 4, -6, 6]);
  return toSlope(findBestStep([coarseStep, coarseStep - 1, coarseStep + 1]));
}

/** The diagonals of A, V and Y pass for slanted stems, so an `expectedShear` limits the search. */
function findShear(projection, expectedShear) {
  if (expectedShear === undefined) return findBestSlope(projection, MAX_SHEAR);
  const center = expectedShear / 2;
  return findBestSlope(projection, Math.abs(center) + SHEAR_TOLERANCE, center);
}

/** The run of inked rows around the center; it excludes descenders and neighboring lines. */
function findTextBand(rowProfile) {
  const center = RASTER_HEIGHT / 2;
  const threshold = 0.35 * getQuantile(rowProfile.subarray(center - 7, center + 7), 0.6);
  let top = center - 3;
  let bottom = center + 3;
  while (top > 0 && rowProfile[top - 1] > threshold) top -= 1;
  while (bottom < RASTER_HEIGHT && rowProfile[bottom] > threshold) bottom += 1;
  return { top, bottom };
}

/**
 * Fits a detected box to its text: the result follows the baseline, is as high as the capitals and
 * has the shear of their stems.
 */
export function alignLine(photo, box) {
  const pixelSize = (box.height * VERTICAL_MARGIN_RATIO) / RASTER_HEIGHT;
  const width = 2 * Math.ceil(box.width / pixelSize / 2);
  const region = { ...box, shear: 0, width: width * pixelSize, height: RASTER_HEIGHT * pixelSize };
  const raster = smoothRaster(sampleBox(photo, region, width, RASTER_HEIGHT));
  const { xs, ys, weights } = getInkPoints(extractInk(raster, CONTRAST_OPTIONS));

  const rowProjection = { positions: ys, distances: xs, weights, binCount: RASTER_HEIGHT };
  const columnProjection = { positions: xs, distances: ys, weights, binCount: width };
  const slope = findBestSlope(rowProjection, Math.min(MAX_SLOPE, MAX_BASELINE_DRIFT / width));
  const shear = findShear(columnProjection, box.shear);
  const { top, bottom } = findTextBand(projectPoints(rowProjection, slope));
  return {
    ...translateBox(region, 0, ((top + bottom - RASTER_HEIGHT) / 2) * pixelSize),
    height: (bottom - top) * pixelSize,
    angle: box.angle + Math.atan(slope),
    shear: shear + slope,
  };
}
