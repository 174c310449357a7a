import { containsPoint, toLocalPoint, toPhotoPoint, translateBox } from '../image/geometry.js';
import { sampleBox, smoothRaster } from '../image/sampling.js';
import { findInkRuns } from '../ocr/glyphs.js';
import { addLeading } from '../ocr/line-strip.js';
import { getQuantile } from '../statistics.js';

const PIXELS_PER_LINE = 16;
// In heights of the number, from its left end.
const COLUMN_LEFT = -0.4;
const COLUMN_WIDTH = 3;
const COLUMN_HEIGHT = 16;
const MIN_ROW_HEIGHT = 0.5;
const MAX_ROW_HEIGHT = 1.7;
const MAX_LINE_SPACING = 2.3;
const MAX_MISALIGNMENT = 0.4;
const MAX_COLUMN_DRIFT = 0.15;
const MIN_CONTRAST_RATIO = 0.2;

/** How much darker the deepest mark in a pixel row is than its brightest pixel on either side. */
function getValleyDepth(row) {
  let leftMaximum = 0;
  const leftMaxima = row.map((value) => (leftMaximum = Math.max(leftMaximum, value)));
  let rightMaximum = 0;
  let depth = 0;
  for (let x = row.length - 1; x >= 0; x--) {
    rightMaximum = Math.max(rightMaximum, row[x]);
    depth = Math.max(depth, Math.min(leftMaxima[x], rightMaximum) - row[x]);
  }
  return depth;
}

/** The ink in each pixel row, from 0 to 1, relative to the rows around it. */
function getRowProfile({ pixels, width, height }) {
  const depths = Array.from({ length: height }, (_, y) =>
    getValleyDepth(pixels.subarray(y * width, (y + 1) * width)),
  );
  const noise = getQuantile(depths, 0.2);
  const minContrast = Math.max(2 * noise, MIN_CONTRAST_RATIO * getQuantile(depths, 0.95));
  return depths.map((depth, y) => {
    const neighbors = depths.slice(Math.max(0, y - PIXELS_PER_LINE / 2), y + PIXELS_PER_LINE / 2);
    return (1.15 * (depth - noise)) / Math.max(minContrast, Math.max(...neighbors) - noise);
  });
}

/** Finds the start of each row under the number from the ink along the column's left edge. */
export function scanRowStarts(photo, numberBox) {
  const unit = numberBox.height;
  const centerX = (COLUMN_LEFT + COLUMN_WIDTH / 2) * unit - numberBox.width / 2;
  const getColumnBox = (top, bottom) => ({
    ...translateBox(numberBox, centerX, ((top + bottom) / 2) * unit),
    width: COLUMN_WIDTH * unit,
    height: (bottom - top) * unit,
  });
  const raster = sampleBox(
    photo,
    getColumnBox(0, COLUMN_HEIGHT),
    COLUMN_WIDTH * PIXELS_PER_LINE,
    COLUMN_HEIGHT * PIXELS_PER_LINE,
  );
  const rows = findInkRuns(getRowProfile(smoothRaster(raster)))
    .map((run) => ({ top: run.left / PIXELS_PER_LINE, bottom: run.right / PIXELS_PER_LINE }))
    // The scan starts in the middle of the number.
    .map(({ top, bottom }) => ({ top: top === 0 ? -0.5 : top, bottom }))
    .filter(({ top, bottom }) => bottom - top >= MIN_ROW_HEIGHT);

  // Rows that have run together could hide a line of the name, so nothing below them counts.
  const mergedIndex = rows.findIndex(({ top, bottom }) => bottom - top > MAX_ROW_HEIGHT);
  return rows
    .slice(0, mergedIndex < 0 ? rows.length : mergedIndex)
    .filter(({ top }) => top > 0.5)
    .map(({ top, bottom }) => addLeading(getColumnBox(top, bottom)));
}

/** Whether the number and the `textBoxes` under it all start on one straight line. */
export function isLeftAligned(numberBox, textBoxes) {
  const origin = translateBox(numberBox, -numberBox.width / 2, 0);
  const starts = textBoxes.map((box) => toLocalPoint(origin, toPhotoPoint(box, -box.width / 2, 0)));
  const drift = starts.at(-1).x / starts.at(-1).y;
  return (
    Math.abs(drift) < MAX_COLUMN_DRIFT &&
    starts.every(({ x, y }) => Math.abs(x - drift * y) < MAX_MISALIGNMENT * numberBox.height)
  );
}

export function isOnRow(rowBox, point) {
  return containsPoint({ ...rowBox, width: Infinity }, point);
}

export function sortRows(numberBox, rowBoxes) {
  const getY = (box) => toLocalPoint(numberBox, toPhotoPoint(box, -box.width / 2, 0)).y;
  return rowBoxes.toSorted((first, second) => getY(first) - getY(second));
}

/** Scans again under the name's own left edge for a line directly below it that `rowBoxes` lack. */
export function findMissedNameRow(photo, lastNameBox, rowBoxes) {
  const [rowStart] = scanRowStarts(photo, lastNameBox);
  const isAdjacent =
    rowStart && toLocalPoint(lastNameBox, rowStart).y < MAX_LINE_SPACING * lastNameBox.height;
  return isAdjacent && !rowBoxes.some((box) => isOnRow(box, rowStart)) ? rowStart : null;
}
