import { alignLine } from './align-line.js';
import {
  CAP_HEIGHT,
  MAX_WORD_GAP,
  STRIP_HEIGHT,
  TEXT_BOTTOM,
  TEXT_TOP,
  findGlyphs,
  getVerticalExtent,
} from './glyphs.js';
import { isNearPhotoEdge } from '../image/defects.js';
import {
  containsPoint,
  getBounds,
  sliceBox,
  toLocalPoint,
  toPhotoPoint,
} from '../image/geometry.js';
import { extractLineInk } from '../image/line-ink.js';
import { sampleBox } from '../image/sampling.js';
import { getMedian } from '../statistics.js';

/**
 * One line of text, upright and at a fixed size.
 *
 * @typedef {object} LineStrip
 * @property {import('../image/geometry.js').Box} box The strip's text band in the photo.
 * @property {import('../image/sampling.js').Raster} ink
 * @property {import('./glyphs.js').Span[]} glyphs
 * @property {import('./glyphs.js').Span} span The extent of the text.
 * @property {number} [minLetterCount] Known lower bound on the length of the text.
 */

const MARGIN = 2.5 * CAP_HEIGHT;
const EXTENSION_WIDTH = 5 * CAP_HEIGHT;
const MAX_EXTENSION_COUNT = 5;
const LEADING_RATIO = 1.5;
const MAX_HEIGHT_GROWTH = 1.3;
const MAX_FIT_ERROR = 0.1 * CAP_HEIGHT;

function sampleStrip(photo, textBox) {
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
  return { box, ink: extractLineInk(raster, textRegion) };
}

/** The strip column of a point of the photo. */
export function toStripX({ box, ink }, point) {
  return (toLocalPoint(box, point).x / box.width + 0.5) * ink.width;
}

/** The box in the photo that `span` covers; by default, the box of the text. */
export function getTextBox(strip, span = strip.span) {
  const toLocalX = (stripX) => (stripX / strip.ink.width - 0.5) * strip.box.width;
  return sliceBox(strip.box, toLocalX(span.left), toLocalX(span.right));
}

/** Sampling repeats the edge of the photo, which draws a cut letter out into a long smear. */
function eraseOutsidePhoto(photo, strip) {
  if (!isNearPhotoEdge(photo, strip.box, 0)) return;
  const { pixels, width } = strip.ink;
  for (let x = 0; x < width; x++) {
    if (containsPoint(getBounds(photo), getTextBox(strip, { left: x, right: x + 1 }))) continue;
    for (let index = x; index < pixels.length; index += width) pixels[index] = 0;
  }
}

/** Turns a box as high as the capitals into one like the detector's. */
export function addLeading(textBox) {
  return { ...textBox, height: LEADING_RATIO * textBox.height };
}

/** A shadow or the edge of the card passes for tall text, so a fit over `maxHeight` is ignored. */
function fitLine(photo, box, maxHeight) {
  const textBox = alignLine(photo, box);
  return textBox.height <= maxHeight
    ? textBox
    : { ...box, shear: box.shear ?? 0, height: box.height / LEADING_RATIO };
}

/**
 * The detector sometimes marks only part of a line, so the strip grows until the text ends in it.
 *
 * @returns {LineStrip}
 */
export function createLineStrip(
  photo,
  detectedBox,
  { canExtendLeft = true, maxHeight = Infinity } = {},
) {
  let textBox = fitLine(photo, detectedBox, maxHeight);
  const halfWidth = (CAP_HEIGHT * detectedBox.width) / textBox.height / 2;
  for (let extensionCount = 0; ; extensionCount++) {
    const strip = sampleStrip(photo, textBox);
    const center = toStripX(strip, detectedBox);
    const detectedSpan = {
      left: Math.round(center - halfWidth),
      right: Math.round(center + halfWidth),
    };
    eraseOutsidePhoto(photo, strip);
    const glyphs = findGlyphs(strip.ink, detectedSpan);
    const { left } = (canExtendLeft && glyphs[0]) || detectedSpan;
    const { right } = glyphs.at(-1) ?? detectedSpan;

    const leftExtension = left < CAP_HEIGHT / 2 ? EXTENSION_WIDTH : 0;
    const rightExtension = strip.ink.width - right < MAX_WORD_GAP ? 2 * EXTENSION_WIDTH : 0;
    if (leftExtension + rightExtension === 0 || extensionCount === MAX_EXTENSION_COUNT) {
      return { ...strip, glyphs, span: { left, right } };
    }
    const extendedSpan = { left: left - leftExtension, right: right + rightExtension };
    const extendedBox = {
      ...addLeading(getTextBox(strip, extendedSpan)),
      shear: detectedBox.shear,
    };
    textBox = fitLine(photo, extendedBox, Math.min(maxHeight, MAX_HEIGHT_GROWTH * textBox.height));
  }
}

/** The same strip with its text limited to the glyphs, or parts of glyphs, between two columns. */
export function cropStrip(strip, { left = strip.span.left, right = strip.span.right }) {
  const glyphs = strip.glyphs
    .map((glyph) => ({
      left: Math.max(glyph.left, Math.round(left)),
      right: Math.min(glyph.right, Math.round(right)),
    }))
    .filter((glyph) => glyph.left < glyph.right);
  return {
    ...strip,
    glyphs,
    span: { left: glyphs[0]?.left ?? left, right: glyphs.at(-1)?.right ?? left },
  };
}

/** Samples the text of `strip` again, with the baseline and height fitted to that text alone. */
export function refitStrip(photo, strip) {
  const textBox = getTextBox(strip);
  const refittedStrip = createLineStrip(photo, addLeading(textBox), {
    canExtendLeft: false,
    maxHeight: MAX_HEIGHT_GROWTH * textBox.height,
  });
  const textX = toStripX(refittedStrip, toPhotoPoint(textBox, -textBox.width / 2, 0));
  return cropStrip(refittedStrip, { left: textX - CAP_HEIGHT / 5 });
}

/** Whether the glyphs at both ends fill the text band. A shadow past the text can distort it. */
export function isWellFitted({ ink, glyphs }) {
  return [glyphs.slice(0, 3), glyphs.slice(-3)].every((endGlyphs) => {
    const errors = endGlyphs
      .map((glyph) => getVerticalExtent(ink, glyph))
      .map(({ top, bottom }) => Math.max(top - TEXT_TOP, TEXT_BOTTOM - bottom));
    return getMedian(errors) <= MAX_FIT_ERROR;
  });
}
