import { getMean } from '../statistics.js';

// Measurements on the ink raster of a line strip, in strip pixels.

/** @typedef {{ left: number, right: number }} Span */

export const CAP_HEIGHT = 28;
export const STRIP_HEIGHT = 56;
export const TEXT_TOP = (STRIP_HEIGHT - CAP_HEIGHT) / 2;
export const TEXT_BOTTOM = TEXT_TOP + CAP_HEIGHT;
export const HAIRLINE_INK = 0.27;
export const MAX_WORD_GAP = 1.7 * CAP_HEIGHT;

// Smaller than MAX_WORD_GAP, because a label may stand before the text.
const MAX_LEADING_GAP = 0.7 * CAP_HEIGHT;
const MAX_ARM_LENGTH = 10;
const INK_THRESHOLD = 0.5;
const FAINT_INK_THRESHOLD = 0.35;
const STROKES_PER_LETTER = 1.6;
const MIN_PEAK_PROMINENCE = 0.18;

/** The strongest ink in each column between two rows. Averaging row pairs suppresses specks. */
export function getColumnProfile({ pixels, width }, top, bottom) {
  const profile = new Float32Array(width);
  for (let y = top; y < bottom - 1; y++) {
    for (let x = 0; x < width; x++) {
      const value = (pixels[y * width + x] + pixels[(y + 1) * width + x]) / 2;
      if (value > profile[x]) profile[x] = value;
    }
  }
  return profile;
}

/** @returns {Span[]} The runs of inked entries in `profile`. */
export function findInkRuns(profile, threshold = INK_THRESHOLD) {
  const runs = [];
  profile.forEach((value, x) => {
    if (value < threshold) return;
    if (runs.at(-1)?.right === x) runs.at(-1).right = x + 1;
    else runs.push({ left: x, right: x + 1 });
  });
  return runs;
}

function getRow({ pixels, width }, { left, right }, y) {
  return pixels.subarray(y * width + left, y * width + right);
}

/** The share of the rows from `top` to `bottom` that have ink within `span`. */
export function getInkedRowShare(ink, span, top, bottom) {
  let rowCount = 0;
  for (let y = top; y < bottom; y++) {
    if (getRow(ink, span, y).some((value) => value > FAINT_INK_THRESHOLD)) rowCount += 1;
  }
  return rowCount / (bottom - top);
}

/** The rows that the ink of `glyph` spans, without that of the lines above and below. */
export function getVerticalExtent(ink, glyph) {
  const hasInk = (y) => getRow(ink, glyph, y).some((value) => value > INK_THRESHOLD);
  let top = TEXT_TOP;
  let bottom = TEXT_BOTTOM;
  while (top < bottom - 1 && !hasInk(top)) top += 1;
  while (bottom > top + 1 && !hasInk(bottom - 1)) bottom -= 1;
  while (top > 0 && hasInk(top - 1)) top -= 1;
  while (bottom < STRIP_HEIGHT && hasInk(bottom)) bottom += 1;
  return { top, bottom };
}

/**
 * The runs of inked columns in `detectedSpan`, and the adjoining ones that the detector left out.
 * Letters that touch share one run.
 */
export function findGlyphs(ink, detectedSpan) {
  const profile = getColumnProfile(ink, TEXT_TOP, TEXT_BOTTOM);
  const runs = findInkRuns(profile);
  const isDetected = ({ left, right }) =>
    right > detectedSpan.left + CAP_HEIGHT / 3 && left < detectedSpan.right - CAP_HEIGHT / 3;
  // The edge of the portrait or of the card crosses the whole strip, unlike a letter.
  const isEdge = (run) => getInkedRowShare(ink, run, 0, STRIP_HEIGHT) > 0.95;
  const getGapAfter = (index) => runs[index + 1].left - runs[index].right;

  let first = runs.findIndex(isDetected);
  let last = runs.findLastIndex(isDetected);
  if (first < 0) return [];
  while (first > 0 && getGapAfter(first - 1) < MAX_LEADING_GAP && !isEdge(runs[first - 1])) {
    first -= 1;
  }
  while (last < runs.length - 1 && getGapAfter(last) < MAX_WORD_GAP && !isEdge(runs[last + 1])) {
    last += 1;
  }

  // The thin arm that ends an L, E or F is fainter than the stem.
  const lastRun = runs[last];
  const armLimit = lastRun.right + MAX_ARM_LENGTH;
  while (lastRun.right < armLimit && profile[lastRun.right] > HAIRLINE_INK) lastRun.right += 1;
  return runs.slice(first, last + 1);
}

/** Merges glyphs that are less than `minGap` apart. */
export function groupGlyphs(glyphs, minGap) {
  const groups = [];
  for (const { left, right } of glyphs) {
    if (groups.length > 0 && left - groups.at(-1).right < minGap) groups.at(-1).right = right;
    else groups.push({ left, right });
  }
  return groups;
}

function countPeaks(values) {
  let peakCount = 0;
  let extreme = 0;
  let isInPeak = false;
  for (const value of values) {
    extreme = isInPeak ? Math.max(extreme, value) : Math.min(extreme, value);
    if (Math.abs(value - extreme) < MIN_PEAK_PROMINENCE) continue;
    isInPeak = !isInPeak;
    extreme = value;
    if (isInPeak) peakCount += 1;
  }
  return peakCount;
}

/** Estimates the length of the text in `span` from the strokes that horizontal lines cross. */
export function estimateLetterCount(ink, span) {
  const strokeCounts = [0.25, 0.4, 0.6, 0.75].map((share) =>
    countPeaks(getRow(ink, span, Math.round(TEXT_TOP + share * CAP_HEIGHT))),
  );
  // Blur merges strokes, but no font's letters are much wider than they are high.
  const lowerBound = (span.right - span.left) / (1.15 * CAP_HEIGHT);
  return Math.max(lowerBound, getMean(strokeCounts) / STROKES_PER_LETTER);
}
