import {
  CAP_HEIGHT,
  HAIRLINE_INK,
  TEXT_BOTTOM,
  TEXT_TOP,
  findInkRuns,
  getColumnProfile,
  getInkedRowShare,
  getVerticalExtent,
} from '../ocr/glyphs.js';
import { getSum } from '../statistics.js';

// The recognizer drops narrow letters, above all a repeated I, without lowering any probability.
// These checks compare its characters with the ink.

const MAX_STEM_WIDTH = 0.36 * CAP_HEIGHT;
const MAX_SERIF_WIDTH = 0.6 * CAP_HEIGHT;
const MAX_ASYMMETRY = 0.09 * CAP_HEIGHT;
const MIN_HYPHEN_LENGTH = 7;
const HYPHEN_CLEARANCE = 0.15 * CAP_HEIGHT;
const DESCENDER_DEPTH = 4;
const CORRECTED_PROBABILITY = 0.9;
const RESTORED_CHARACTER = { symbol: 'I', probability: 0.94, spaceProbability: 0.03 };
// How far from its glyph the model may position a character, in strip pixels.
const POSITION_TOLERANCE = 5;
const UNREAD_DISTANCE = 12;
// In a serif font, a stem of these letters can separate from the rest and look like an I.
const MULTI_STEM_LETTERS = 'HMNU';
const U_PROBABILITY_EXPONENT = 6;

/** Like the strip's glyphs, but with the strokes that a hairline connects kept together. */
function findWholeGlyphs({ ink, span }) {
  return findInkRuns(getColumnProfile(ink, TEXT_TOP, TEXT_BOTTOM), HAIRLINE_INK).filter(
    (glyph) =>
      glyph.left + glyph.right > 2 * span.left &&
      glyph.left + glyph.right < 2 * span.right &&
      getInkedRowShare(ink, glyph, TEXT_TOP, TEXT_BOTTOM) > 0.8,
  );
}

/** The total ink in a row of `glyph` and its center of mass. */
function measureRow({ pixels, width }, { left, right }, y) {
  const values = [...pixels.subarray(y * width + left, y * width + right)];
  const mass = getSum(values);
  return { mass, center: getSum(values.map((value, x) => value * x)) / mass };
}

/** One straight stem, the same at its top as at its bottom. */
function isShapedLikeI(ink, glyph) {
  const rows = [TEXT_TOP + 3, TEXT_TOP + 9, TEXT_TOP + 14, TEXT_BOTTOM - 10, TEXT_BOTTOM - 4].map(
    (y) => measureRow(ink, glyph, y),
  );
  const centers = [...rows.map(({ center }) => center), (glyph.right - glyph.left - 1) / 2];
  return (
    glyph.right - glyph.left <= MAX_SERIF_WIDTH &&
    rows.slice(1, -1).every(({ mass }) => mass > 1.5 && mass <= MAX_STEM_WIDTH) &&
    Math.abs(rows[0].mass - rows.at(-1).mass) <= MAX_ASYMMETRY &&
    Math.max(...centers) - Math.min(...centers) <= MAX_ASYMMETRY &&
    getInkedRowShare(ink, glyph, TEXT_BOTTOM + 2, TEXT_BOTTOM + 4) === 0
  );
}

/** The runs of successive I-shaped glyphs. */
function findStemGroups(strip) {
  const isStem = (glyph) => isShapedLikeI(strip.ink, glyph);
  const groups = [[]];
  for (const glyph of findWholeGlyphs(strip)) {
    // Blur and noise connect neighboring stems with faint ink.
    const parts = strip.glyphs.filter(({ left }) => left >= glyph.left && left < glyph.right);
    if (parts.length > 1 && parts.every(isStem)) groups.at(-1).push(...parts);
    else if (isStem(glyph)) groups.at(-1).push(glyph);
    else groups.push([]);
  }
  return groups.filter((group) => group.length > 0);
}

function getDistance({ x }, { left, right }) {
  return Math.max(left - x, x - right, 0);
}

function restoreStemGroup(characters, stems) {
  const span = { left: stems[0].left, right: stems.at(-1).right };
  const isNear = (character) =>
    getDistance(character, span) <=
    (character.symbol === 'I' ? UNREAD_DISTANCE : POSITION_TOLERANCE);
  const nearCharacters = characters.filter(isNear);
  const mayBeFragment =
    nearCharacters.length < stems.length &&
    characters.some(
      (character) =>
        MULTI_STEM_LETTERS.includes(character.symbol) &&
        getDistance(character, span) <= 0.6 * CAP_HEIGHT,
    );
  if (
    mayBeFragment ||
    nearCharacters.length > stems.length ||
    nearCharacters.some(({ symbol }) => symbol !== 'I')
  ) {
    return characters;
  }

  const restored = stems.map(({ left, right }, index) => {
    const original =
      nearCharacters.length === stems.length ? nearCharacters[index] : RESTORED_CHARACTER;
    const probability = Math.max(original.probability, RESTORED_CHARACTER.probability);
    return { ...original, probability, x: (left + right) / 2 };
  });
  return [...characters.filter((character) => !isNear(character)), ...restored].sort(
    (first, second) => first.x - second.x,
  );
}

/** Gives every glyph that is plainly an I its own character. */
export function restoreDroppedStems(strip, characters) {
  return findStemGroups(strip).reduce(restoreStemGroup, characters);
}

/** Whether a glyph as high as a letter has no character near it. */
export function hasUnreadGlyph(strip, characters) {
  return findWholeGlyphs(strip).some((glyph) =>
    characters.every((character) => getDistance(character, glyph) > UNREAD_DISTANCE),
  );
}

/** Whether two glyphs have to share a character. Rarely, that is a letter that fell apart. */
export function hasSurplusGlyph(strip, characters) {
  let nextIndex = 0;
  return findWholeGlyphs(strip).some((glyph) => {
    nextIndex =
      1 +
      characters.findIndex(
        (character, index) =>
          index >= nextIndex && getDistance(character, glyph) <= UNREAD_DISTANCE,
      );
    return nextIndex === 0;
  });
}

/** In many fonts a J differs from an I only by reaching below the baseline. */
export function correctDescendingStems({ ink, span }, characters) {
  return characters.map((character, index) => {
    const neighbors = [characters[index - 1], characters[index + 1]];
    const hasDescendingNeighbor = neighbors.some((neighbor) =>
      /[JQ(]/.test(neighbor?.symbol ?? ''),
    );
    const isDoubtfulStem =
      'IJ'.includes(character.symbol) && character.probability < CORRECTED_PROBABILITY;
    if (!isDoubtfulStem || hasDescendingNeighbor) return character;
    const stemSpan = {
      left: Math.round(character.x - UNREAD_DISTANCE),
      right: Math.round(Math.min(span.right, character.x + UNREAD_DISTANCE)),
    };
    const hasDescender =
      getInkedRowShare(ink, stemSpan, TEXT_BOTTOM, TEXT_BOTTOM + DESCENDER_DEPTH) === 1;
    return hasDescender
      ? { ...character, symbol: 'J', probability: CORRECTED_PROBABILITY }
      : character;
  });
}

/** No capital ends in a stroke that is clear of both the top line and the baseline. */
export function restoreTrailingHyphen({ ink, span }, characters) {
  const ending = { left: span.right - MIN_HYPHEN_LENGTH, right: span.right };
  const { top, bottom } = getVerticalExtent(ink, ending);
  const isHyphen = top > TEXT_TOP + 2 * HYPHEN_CLEARANCE && bottom < TEXT_BOTTOM - HYPHEN_CLEARANCE;
  return isHyphen && characters.at(-1)?.symbol !== '-'
    ? [...characters, { ...RESTORED_CHARACTER, symbol: '-', x: (ending.left + ending.right) / 2 }]
    : characters;
}

/** The model is all but certain of a real U. A slightly weaker one is often a blurred IJ or LI. */
export function discountWeakU(characters) {
  return characters.map((character) =>
    character.symbol === 'U'
      ? { ...character, probability: character.probability ** U_PROBABILITY_EXPONENT }
      : character,
  );
}
