import { extractInk } from '../image/contrast.js';
import { translateBox } from '../image/geometry.js';
import { sampleBox, smoothRaster } from '../image/sampling.js';
import { findMaximum, getQuantile } from '../statistics.js';

const RASTER_HEIGHT = 40;
const VERTICAL_MARGIN_RATIO = 1.4;
const CONTRAST_OPTIONS = { cellWidth: 16, cellHeight: RASTER_HEIGHT, minContrastRatio: 0.3 };
const MIN_INK = 0.45;
const MAX_SHEAR = 0.3;
const SEARCH_STEPS = [0, -1, 1, -2, 2, -3, 3, -4, 4, -5, 5, -6, 6].map((step) => step / 6);

/** The inked pixels, relative to the center of the raster. */
function getInkPoints({ pixels, width, height }) {
  const points = [];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const weight = Math.min(0.25, pixels[y * width + x] - MIN_INK);
      if (weight > 0) points.push({ x: x - width / 2, y: y - height / 2, weight });
    }
  }
  return points;
}

/** A histogram of ink by `getOffset(point)`, with offset 0 in the middle bin. */
function projectPoints(points, binCount, getOffset) {
  const profile = new Float32Array(binCount);
  for (const point of points) {
    const bin = Math.floor(getOffset(point) + binCount / 2 + 0.5);
    if (bin >= 0 && bin < binCount) profile[bin] += point.weight;
  }
  return profile;
}

/** Highest when the projection runs along the strokes and so concentrates them in few bins. */
function getEnergy(profile) {
  return profile.reduce((sum, value) => sum + value * value, 0);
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
  const points = getInkPoints(extractInk(raster, CONTRAST_OPTIONS));

  const projectRows = (slope) => projectPoints(points, RASTER_HEIGHT, ({ x, y }) => y - slope * x);
  const projectColumns = (shear) => projectPoints(points, width, ({ x, y }) => x - shear * y);
  const maxSlope = Math.min(0.08, 12 / width);
  const slope = findMaximum(
    SEARCH_STEPS.map((step) => step * maxSlope),
    (candidate) => getEnergy(projectRows(candidate)),
  );
  const shear = findMaximum(
    SEARCH_STEPS.map((step) => step * MAX_SHEAR),
    (candidate) => getEnergy(projectColumns(candidate)),
  );
  const { top, bottom } = findTextBand(projectRows(slope));
  return {
    ...translateBox(region, 0, ((top + bottom - RASTER_HEIGHT) / 2) * pixelSize),
    height: (bottom - top) * pixelSize,
    angle: box.angle + Math.atan(slope),
    shear: shear + slope,
  };
}
