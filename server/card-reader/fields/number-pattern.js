import { reverseBox, sliceBox } from '../image/geometry.js';
import { findGlyphChains } from '../image/glyph-chains.js';
import { sampleBox } from '../image/sampling.js';
import { findMaximum, getMedian, getQuantile } from '../statistics.js';

const DIGIT_COUNTS = [6, 7];
const MIN_GLYPH_COUNT = 6;
// In glyph heights.
const MIN_HYPHEN_WIDTH = 0.2;
const MIN_DIGIT_WIDTH = 0.4;
const MAX_DIGIT_WIDTH = 1.15;
const MAX_WIDTH_MISMATCH = 0.16;
// A label close to the number adds any number of glyphs to its chain.
const MAX_EXTRA_GLYPH_PENALTY = 2.5;
const MIN_HYPHEN_CONTRAST_RATIO = 0.15;

/** The glyphs from the start of `spans` up to the first gap of `maxGap`, at most `maxCount`. */
function takeGroup(spans, maxCount, maxGap) {
  const group = { ...spans[0], count: 1 };
  for (const { left, right } of spans.slice(1, maxCount)) {
    if (Math.max(left - group.right, group.left - right) >= maxGap) break;
    group.left = Math.min(group.left, left);
    group.right = Math.max(group.right, right);
    group.count += 1;
  }
  return group;
}

/** Tests whether the gap before glyph `index` is a hyphen between six digits and seven. */
function matchAtGap({ spans, height }, index, usualGap) {
  const gap = spans[index].left - spans[index - 1].right;
  if (gap - usualGap < MIN_HYPHEN_WIDTH * height) return null;

  const groups = [spans.slice(0, index).reverse(), spans.slice(index)].map((side, sideIndex) =>
    takeGroup(side, DIGIT_COUNTS[sideIndex], gap),
  );
  const digitWidths = groups.map(
    ({ left, right }, sideIndex) => (right - left) / height / DIGIT_COUNTS[sideIndex],
  );
  const mismatch = Math.abs(Math.log(digitWidths[0] / digitWidths[1]));
  if (
    mismatch > MAX_WIDTH_MISMATCH ||
    digitWidths[0] < MIN_DIGIT_WIDTH ||
    digitWidths[0] > MAX_DIGIT_WIDTH
  ) {
    return null;
  }

  const matchedCount = groups[0].count + groups[1].count;
  const extraCount = spans.length - matchedCount;
  return {
    left: groups[0].left,
    right: groups[1].right,
    hyphenX: (groups[0].right + groups[1].left) / 2,
    score: matchedCount / 2 - Math.min(extraCount, MAX_EXTRA_GLYPH_PENALTY) - 12 * mismatch,
  };
}

/** Whether the gap is darker at half height than above and below, unlike a space between words. */
function hasHyphen(photo, chain, { left, right, hyphenX }) {
  const digits = sampleBox(photo, sliceBox(chain, left, right), 32, 12).pixels;
  const column = sampleBox(photo, sliceBox(chain, hyphenX - 1, hyphenX + 1), 1, 12).pixels;
  const background = Math.min(Math.max(...column.slice(0, 4)), Math.max(...column.slice(-3)));
  const digitContrast = getQuantile(digits, 0.9) - getQuantile(digits, 0.1);
  return background - Math.min(...column.slice(4, -3)) > MIN_HYPHEN_CONTRAST_RATIO * digitContrast;
}

function matchChain(photo, chain) {
  const { spans } = chain;
  const usualGap = getMedian(spans.slice(1).map(({ left }, index) => left - spans[index].right));
  const matches = spans
    .slice(1)
    .flatMap((_, index) => matchAtGap(chain, index + 1, usualGap) ?? [])
    .filter((match) => match.score > 0 && hasHyphen(photo, chain, match));
  const match = findMaximum(matches, ({ score }) => score);
  return match ? [{ box: sliceBox(chain, match.left, match.right), score: match.score }] : [];
}

function scaleChain({ x, y, angle, height, spans }, scale) {
  return {
    x: x * scale,
    y: y * scale,
    angle,
    height: height * scale,
    spans: spans.map(({ left, right }) => ({ left: left * scale, right: right * scale })),
  };
}

function reverseChain(chain) {
  const spans = chain.spans.map(({ left, right }) => ({ left: -right, right: -left })).reverse();
  return { ...reverseBox(chain), spans };
}

/**
 * Finds rows of marks shaped like 000000-0000000 on one level of the pyramid, best match first.
 * This is much faster than the text detector, and the unequal groups give the reading direction.
 */
export function findNumberPatterns(photo, levelIndex, thresholdPosition) {
  return findGlyphChains(photo.levels[levelIndex], {
    minLength: MIN_GLYPH_COUNT,
    thresholdPosition,
  })
    .map((chain) => scaleChain(chain, 2 ** levelIndex))
    .flatMap((chain) => [chain, reverseChain(chain)])
    .flatMap((chain) => matchChain(photo, chain))
    .sort((first, second) => second.score - first.score)
    .map(({ box }) => box);
}
