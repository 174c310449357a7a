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
  estimateLetterCount,
  getInkedRowShare,
  groupGlyphs,
} from '../ocr/glyphs.js';
import { cropStrip } from '../ocr/line-strip.js';
import { findMaximum } from '../statistics.js';

// The recognizer has no Hangul classes: it reads Hangul as blanks or as improbable characters.
// It also confuses the cases of the letters that look alike in both, and I with l.
const CAPITAL_PATTERN = /[A-Zclosuvwxz]/g;
const LOWERCASE_PATTERN = /[abdefghmnrt]/g;
const MIN_CAPITAL_PROBABILITY = 0.5;
const MIN_CAPITAL_SHARE = 0.45;
const MAX_SPURIOUS_CAPITAL_COUNT = 5;
const MIN_LABEL_GAP = 0.52 * CAP_HEIGHT;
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

/** Crops off the leading non-Latin words that end before `columnX`, where the values start. */
export function removeLabel(strip, steps, columnX) {
  const firstValueWord = groupGlyphs(strip.glyphs, MIN_LABEL_GAP).find(
    (span) => span.right > columnX || isUppercaseLatin({ ...strip, span }, steps),
  );
  return firstValueWord?.left > strip.span.left
    ? cropStrip(strip, { left: firstValueWord.left })
    : strip;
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
  const hasClosingBracket = characters.some(({ symbol }) => symbol === ')');
  const isLikely = getBracketProbability(likeliestStep) > MIN_BRACKET_PROBABILITY;
  return hasClosingBracket || isLikely ? likeliestStep.x : null;
}

/** Crops off the bracketed Hangul name that may follow the Latin one. */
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
