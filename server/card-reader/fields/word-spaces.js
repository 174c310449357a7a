import { TEXT_BOTTOM, TEXT_TOP, getColumnProfile } from '../ocr/glyphs.js';
import { clamp, getMedian, getSum } from '../statistics.js';

// The recognizer was trained mostly on Chinese and drops the spaces between Latin capitals. They
// are restored by a logistic regression, fitted on 3,500 generated name lines. Gaps are measured in
// average letter widths.
const WEIGHTS = {
  intercept: 7.1,
  gap: 29.5,
  medianGap: -19.7,
  widestGap: -14.1,
  modelLogOdds: 1.48,
};
const TYPICAL_LETTER_GAP = 0.15;
const TYPICAL_WORD_GAP = 0.5;
const RELATIVE_WIDTHS = { I: 0.45, J: 0.65, L: 0.85, M: 1.3, W: 1.4, '-': 0.5, "'": 0.35 };
const PROBABILITY_EPSILON = 3e-4;
// A column counts as partly blank between these ink levels, which makes gaps robust to blur.
const BLANK_INK = 0.3;
const SOLID_INK = 0.6;
const MAX_POSITION_ERROR = 14;
const FOOT_HEIGHT = 3;
const FOOT_GAIN = 1.5;

/** The model's positions are coarse; glyph centers are exact if no letters touch. */
function getCharacterPositions(characters, glyphs) {
  const centers = glyphs.map(({ left, right }) => (left + right) / 2);
  const isOneToOne =
    centers.length === characters.length &&
    characters.every(({ x }, index) => Math.abs(x - centers[index]) < MAX_POSITION_ERROR);
  return isOneToOne ? centers : characters.map(({ x }) => x);
}

/** The ink in each column. The thin foot of a serif L or C is amplified, or it would be a gap. */
function getLetterProfile(ink, characters, positions) {
  const footProfile = getColumnProfile(ink, TEXT_BOTTOM - FOOT_HEIGHT, TEXT_BOTTOM + 1);
  return getColumnProfile(ink, TEXT_TOP, TEXT_BOTTOM).map((columnInk, x) => {
    const { symbol } = characters[positions.findLastIndex((position) => position < x)] ?? {};
    const hasFoot = symbol === 'L' || symbol === 'C';
    return hasFoot ? Math.max(columnInk, FOOT_GAIN * footProfile[x]) : columnInk;
  });
}

/** The widest run of blank columns between each two successive positions. */
function measureGaps(profile, positions) {
  const gaps = positions.slice(1).map(() => 0);
  let runStart = 0;
  let runWidth = 0;
  profile.forEach((columnInk, x) => {
    const blankShare = clamp((SOLID_INK - columnInk) / (SOLID_INK - BLANK_INK), 0, 1);
    runWidth += blankShare;
    if (blankShare > 0) return;
    const index = positions.findLastIndex((position) => position < (runStart + x) / 2);
    if (index in gaps) gaps[index] = Math.max(gaps[index], runWidth);
    runStart = x + 1;
    runWidth = 0;
  });
  return gaps;
}

/** The probability of a space after each character but the last. */
export function getSpaceProbabilities({ ink, glyphs, span }, characters) {
  const relativeWidth = getSum(characters.map(({ symbol }) => RELATIVE_WIDTHS[symbol] ?? 1));
  const letterWidth = (span.right - span.left) / relativeWidth;
  const positions = getCharacterPositions(characters, glyphs);
  const gaps = measureGaps(getLetterProfile(ink, characters, positions), positions).map(
    (gap) => gap / letterWidth,
  );
  // The typical values stand in where a short name has too few gaps to compare.
  const lineLogOdds =
    WEIGHTS.intercept +
    WEIGHTS.medianGap * getMedian([...gaps, TYPICAL_LETTER_GAP]) +
    WEIGHTS.widestGap * Math.max(...gaps, TYPICAL_WORD_GAP);

  return gaps.map((gap, index) => {
    const { spaceProbability } = characters[index + 1];
    const modelOdds =
      (spaceProbability + PROBABILITY_EPSILON) / (1 - spaceProbability + PROBABILITY_EPSILON);
    const logOdds = lineLogOdds + WEIGHTS.gap * gap + WEIGHTS.modelLogOdds * Math.log(modelOdds);
    return 1 / (1 + Math.exp(-logOdds));
  });
}
