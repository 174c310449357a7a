import {
  MIXED_ALPHABET,
  NAME_ALPHABET,
  decodeCharacters,
  getSymbolProbability,
  joinSymbols,
} from '../ocr/decode-text.js';
import {
  CAP_HEIGHT,
  TEXT_BOTTOM,
  TEXT_TOP,
  estimateLetterCount,
  getInkedRowShare,
  getVerticalExtent,
  groupGlyphs,
} from '../ocr/glyphs.js';
import { cropStrip } from '../ocr/line-strip.js';
import { findMaximum, getMedian } from '../statistics.js';

// The recognizer has no Hangul classes: it reads Hangul as blanks or as improbable characters.
// It also confuses the cases of the letters that look alike in both, and I with l.
const CAPITAL_PATTERN = /[A-Zclosuvwxz]/g;
const LOWERCASE_PATTERN = /[abdefghmnrt]/g;
const MIN_CAPITAL_PROBABILITY = 0.5;
const MIN_CAPITAL_SHARE = 0.45;
const MIN_CAPITAL_HEIGHT_SHARE = 0.7;
const MAX_SPURIOUS_CAPITAL_COUNT = 5;
const MIN_LABEL_GAP = 0.52 * CAP_HEIGHT;
export const MAX_COLUMN_ERROR = 0.7 * CAP_HEIGHT;
const CERTAIN_PROBABILITY = 0.8;
const MIN_HANGUL_HEIGHT_RATIO = 1.14;
const MAX_BRACKET_WIDTH = 0.5 * CAP_HEIGHT;
const MIN_BRACKET_PROBABILITY = 0.25;

/** Whether the time `steps` within `span` read as upper-case Latin. */
export function isUppercaseLatin({ ink, span }, steps) {
  const text = joinSymbols(
    decodeCharacters(steps, MIXED_ALPHABET).filter(
      ({ probability, x }) =>
        probability > MIN_CAPITAL_PROBABILITY &&
        x > span.left - MIN_LABEL_GAP / 2 &&
        x < span.right + MIN_LABEL_GAP / 2,
    ),
  );
  const countMatches = (pattern) => text.match(pattern)?.length ?? 0;
  const capitalCount = countMatches(CAPITAL_PATTERN) - countMatches(LOWERCASE_PATTERN);
  return (
    capitalCount >
    Math.min(MAX_SPURIOUS_CAPITAL_COUNT, MIN_CAPITAL_SHARE * estimateLetterCount(ink, span))
  );
}

/** Stricter than `isUppercaseLatin`, for a span too short to count its letters. */
function startsWithCapitals(steps, { left, right }) {
  const characters = decodeCharacters(steps, MIXED_ALPHABET)
    .filter(({ x }) => x > left - MIN_LABEL_GAP / 2 && x < right)
    .slice(0, 2);
  return (
    characters[0]?.x < left + CAP_HEIGHT &&
    characters.length >= Math.min(2, Math.floor((right - left) / CAP_HEIGHT)) &&
    characters.every(({ symbol }) => symbol.match(CAPITAL_PATTERN)) &&
    characters.some(({ probability }) => probability > CERTAIN_PROBABILITY)
  );
}

/** A small English label is Latin too, but fills only part of the line's height. */
function startsAtFullHeight(ink, { left }) {
  const firstLetter = { left, right: left + CAP_HEIGHT / 2 };
  return getInkedRowShare(ink, firstLetter, TEXT_TOP, TEXT_BOTTOM) > MIN_CAPITAL_HEIGHT_SHARE;
}

/** The left edge of each glyph but the first, with the width of the gap before it. */
function getGlyphStarts({ glyphs }) {
  return glyphs.slice(1).map(({ left }, index) => ({ left, gap: left - glyphs[index].right }));
}

/** Where a value starts that is less than a word space from its label. */
function findValueStart(strip, steps, columnX) {
  let estimatedX = columnX;
  for (const { symbol, probability, x } of decodeCharacters(steps, MIXED_ALPHABET).reverse()) {
    const isCapital = /[A-Z]/.test(symbol) && probability > CERTAIN_PROBABILITY;
    if (isCapital && x < estimatedX && x > estimatedX - CAP_HEIGHT) estimatedX = x - CAP_HEIGHT / 3;
  }
  const getDistance = ({ left }) => Math.abs(left - estimatedX);
  const starts = getGlyphStarts(strip).filter((start) => getDistance(start) < MAX_COLUMN_ERROR);
  return findMaximum(starts, (start) => start.gap - getDistance(start) / 3)?.left ?? estimatedX;
}

/** Crops off the non-Latin text before `columnX`, where the values start. */
export function removeLabel(strip, steps, columnX) {
  const limitX = Math.min(columnX + CAP_HEIGHT / 2, removeBracketedText(strip, steps).span.right);
  const isLatin = (span) =>
    startsAtFullHeight(strip.ink, span) && isUppercaseLatin({ ...strip, span }, steps);
  const firstWord = groupGlyphs(strip.glyphs, MIN_LABEL_GAP).find(
    (span) => span.right > limitX || isLatin(span),
  );
  if (!firstWord) return strip;

  const hasAttachedLabel =
    firstWord.left < columnX - MAX_COLUMN_ERROR &&
    firstWord.right > columnX &&
    !startsWithCapitals(steps, { left: firstWord.left, right: columnX - CAP_HEIGHT / 4 });
  const left = hasAttachedLabel ? findValueStart(strip, steps, columnX) : firstWord.left;
  return left > strip.span.left ? cropStrip(strip, { left }) : strip;
}

/** A bracket is narrow and, unlike an I, reaches below the baseline. */
function isBracketShaped(ink, glyph) {
  return (
    glyph.right - glyph.left < MAX_BRACKET_WIDTH &&
    getInkedRowShare(ink, glyph, TEXT_BOTTOM + 1, TEXT_BOTTOM + 3) === 1
  );
}

function findOpeningBracketX(steps) {
  const characters = decodeCharacters(steps, NAME_ALPHABET);
  const bracket = characters.find(({ symbol }) => symbol === '(');
  if (bracket) return bracket.x;

  const getBracketProbability = (step) => getSymbolProbability(step, NAME_ALPHABET, '(');
  const likeliestStep = findMaximum(steps, getBracketProbability);
  const closingBracket = characters.find(({ symbol }) => symbol === ')');
  // One glyph that resembles both brackets is a J.
  const isLikely = closingBracket
    ? closingBracket.x - likeliestStep.x > CAP_HEIGHT
    : getBracketProbability(likeliestStep) > MIN_BRACKET_PROBABILITY;
  return isLikely ? likeliestStep.x : null;
}

export function removeBracketedText(strip, steps) {
  const bracketX = findOpeningBracketX(steps);
  if (bracketX === null) return strip;

  const estimatedLeft = bracketX - MAX_BRACKET_WIDTH / 4;
  const getDistance = (glyph) => Math.abs(glyph.left - estimatedLeft);
  const bracketGlyph = findMaximum(
    strip.glyphs.filter((glyph) => getDistance(glyph) < MAX_BRACKET_WIDTH),
    (glyph) => (isBracketShaped(strip.ink, glyph) ? MAX_BRACKET_WIDTH : 0) - getDistance(glyph),
  );
  return cropStrip(strip, { right: bracketGlyph?.left ?? estimatedLeft });
}

/** Hangul is taller than the capitals before it and, unlike a J or a Q, rises above them. */
function findTallGlyphs({ ink, glyphs }) {
  const extents = glyphs.map((glyph) => getVerticalExtent(ink, glyph));
  return glyphs.filter((_, index) => {
    const previous = extents.slice(Math.max(0, index - 5), index);
    const capTop = getMedian(previous.map(({ top }) => top));
    const baseline = -getMedian(previous.map(({ bottom }) => -bottom));
    const { top, bottom } = extents[index];
    return top < capTop - 1 && bottom - top > MIN_HANGUL_HEIGHT_RATIO * (baseline - capTop);
  });
}

/** Crops off the Hangul name, with or without brackets, that may follow the Latin one. */
export function removeHangulName(strip, steps) {
  const croppedStrip = removeBracketedText(strip, steps);
  if (croppedStrip !== strip) return croppedStrip;

  const { right } = strip.span;
  const tallGlyph = findTallGlyphs(strip).find(
    ({ left }) =>
      right - left > CAP_HEIGHT && !isUppercaseLatin({ ...strip, span: { left, right } }, steps),
  );
  if (!tallGlyph || !startsWithCapitals(steps, strip.span)) return strip;
  // The first syllable may start with a short consonant that stands apart from its vowel.
  const starts = getGlyphStarts(strip).filter(
    ({ left }) => left <= tallGlyph.left && left > tallGlyph.left - 1.5 * CAP_HEIGHT,
  );
  return cropStrip(strip, { right: findMaximum(starts, ({ gap }) => gap).left });
}
