import { rankNumberCandidates } from './number-candidates.js';
import { findNumberPatterns } from './number-pattern.js';
import { getBounds } from '../image/geometry.js';
import { detectText } from '../ocr/detect-text.js';
import { addLeading } from '../ocr/line-strip.js';

const MAX_COARSE_SIDE_LENGTH = 1150;
const PATTERN_CANDIDATE_COUNT = 4;
// Where the binarization threshold lies between ink (0) and background (1). A high one keeps thin
// strokes whole at low resolution; a low one keeps blurred digits apart.
const PATTERN_PASSES = [
  { levelOffset: 0, thresholdPosition: 0.58 },
  { levelOffset: -1, thresholdPosition: 0.58 },
  { levelOffset: -1, thresholdPosition: 0.42 },
];
const DETECTOR_PIXEL_COUNT = 520_000;
const MAX_DETECTOR_SCALE = 1;
const DETECTOR_CANDIDATE_COUNT = 6;

/** Yields the boxes that may hold the number, from the cheapest search to the most thorough. */
export async function* findNumberCandidates(context) {
  const { photo } = context;
  const coarseLevel = photo.levels.findIndex(
    ({ width, height }) => Math.max(width, height) <= MAX_COARSE_SIDE_LENGTH,
  );
  for (const { levelOffset, thresholdPosition } of PATTERN_PASSES) {
    if (coarseLevel + levelOffset < 0) continue;
    const boxes = findNumberPatterns(photo, coarseLevel + levelOffset, thresholdPosition);
    yield* boxes.slice(0, PATTERN_CANDIDATE_COUNT).map(addLeading);
  }
  const scale = Math.min(
    MAX_DETECTOR_SCALE,
    Math.sqrt(DETECTOR_PIXEL_COUNT / (photo.width * photo.height)),
  );
  const boxes = await detectText(context, getBounds(photo), scale);
  yield* rankNumberCandidates(photo, boxes).slice(0, DETECTOR_CANDIDATE_COUNT);
}
