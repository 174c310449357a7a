import { alignLine } from './align-line.js';
import { sliceBox } from '../image/geometry.js';
import { extractLineInk } from '../image/line-ink.js';
import { sampleBox } from '../image/sampling.js';

/**
 * One line of text, upright and at a fixed size. Spans and glyphs are in strip pixels.
 *
 * @typedef {{ left: number, right: number }} Span
 * @typedef {object} LineStrip
 * @property {import('../image/geometry.js').Box} box The strip's text band in the photo.
 * @property {import('../image/sampling.js').Raster} ink
 * @property {Span[]} glyphs Runs of inked columns; letters that touch share one.
 * @property {Span} span The extent of the text.
 */

export const CAP_HEIGHT = 28;
export const STRIP_HEIGHT = 56;
export const TEXT_TOP = (STRIP_HEIGHT - CAP_HEIGHT) / 2;
export const TEXT_BOTTOM = TEXT_TOP + CAP_HEIGHT;
export const INK_THRESHOLD = 0.5;

const MARGIN = 2.5 * CAP_HEIGHT;
const MAX_WORD_GAP = 1.2 * CAP_HEIGHT;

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

function findInkRuns(profile) {
  const runs = [];
  profile.forEach((value, x) => {
    if (value < INK_THRESHOLD) return;
    if (runs.at(-1)?.right === x) runs.at(-1).right = x + 1;
    else runs.push({ left: x, right: x + 1 });
  });
  return runs;
}

/** The glyphs inside the detected box, and those beside it that the detector left out. */
function findGlyphs(ink) {
  const topProfile = getColumnProfile(ink, 0, 4);
  const bottomProfile = getColumnProfile(ink, STRIP_HEIGHT - 4, STRIP_HEIGHT);
  // The edge of the portrait or of the card crosses the whole strip, unlike a letter.
  const isEdge = ({ left, right }) =>
    [topProfile, bottomProfile].every((profile) =>
      profile.subarray(left, right).some((value) => value > 0.7 * INK_THRESHOLD),
    );
  const isInside = ({ left, right }, inset) =>
    right > MARGIN + inset && left < ink.width - MARGIN - inset;

  const runs = findInkRuns(getColumnProfile(ink, TEXT_TOP, TEXT_BOTTOM));
  let first = runs.findIndex((run) => isInside(run, CAP_HEIGHT / 2));
  let last = runs.findLastIndex((run) => isInside(run, CAP_HEIGHT / 2));
  if (first < 0) return [];
  while (first > 0 && isInside(runs[first - 1], -CAP_HEIGHT / 4) && !isEdge(runs[first - 1])) {
    first -= 1;
  }
  while (last + 1 < runs.length && !isEdge(runs[last + 1])) {
    if (runs[last + 1].left - runs[last].right > MAX_WORD_GAP) break;
    last += 1;
  }
  return runs.slice(first, last + 1);
}

/** @returns {LineStrip} */
export function createLineStrip(photo, detectedBox) {
  const textBox = alignLine(photo, detectedBox);
  const pixelSize = textBox.height / CAP_HEIGHT;
  const width = Math.ceil(textBox.width / pixelSize) + 2 * MARGIN;
  const box = { ...textBox, width: width * pixelSize };
  const raster = sampleBox(
    photo,
    { ...box, height: STRIP_HEIGHT * pixelSize },
    width,
    STRIP_HEIGHT,
  );
  const textRegion = { left: MARGIN, top: TEXT_TOP, right: width - MARGIN, bottom: TEXT_BOTTOM };
  const ink = extractLineInk(raster, textRegion);
  const glyphs = findGlyphs(ink);
  const span = { left: glyphs[0]?.left ?? MARGIN, right: glyphs.at(-1)?.right ?? width - MARGIN };
  return { box, ink, glyphs, span };
}

/** The box in the photo that a span of the strip covers. */
export function getSpanBox({ box, ink }, { left, right }) {
  const toLocalX = (stripX) => (stripX / ink.width - 0.5) * box.width;
  return sliceBox(box, toLocalX(left), toLocalX(right));
}
