import { containsCardTitle } from './card-kind.js';
import { readCardNumber } from './card-number.js';
import { hasNumberProportions, rankNumberCandidates } from './number-candidates.js';
import { findNumberPatterns } from './number-pattern.js';
import { isBlurred } from '../image/defects.js';
import {
  getBounds,
  getParallelLines,
  isSameLine,
  reverseBox,
  translateBox,
} from '../image/geometry.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeCharacters, decodeText } from '../ocr/decode-text.js';
import { detectText } from '../ocr/detect-text.js';
import { addLeading } from '../ocr/line-strip.js';

const PATTERN_CANDIDATE_COUNT = 6;
// Where the binarization threshold lies between ink (0) and background (1). A high one keeps thin
// strokes whole at low resolution; a low one keeps blurred digits apart.
const PATTERN_PASSES = [
  { maxSideLength: 1250, thresholdPosition: 0.58 },
  { maxSideLength: 2500, thresholdPosition: 0.54 },
  { maxSideLength: 2500, thresholdPosition: 0.38 },
];
const MIN_LEGIBLE_SHARPNESS = 0.34;
const DETECTOR_PIXEL_COUNT = 420_000;
const MAX_DETECTOR_SCALE = 1;
const DETECTOR_CANDIDATE_COUNT = 6;
// In heights of the title.
const REGION_UNDER_TITLE = { y: 7, width: 88, height: 12 };
const MIN_NUMBER_WIDTH = 8;
const TITLE_HEIGHT_IN_DETECTOR = 8;
const UNDER_TITLE_CANDIDATE_COUNT = 3;

/** At this larger scale the detector separates the lines of a small card. */
async function searchUnderTitle(context, titleBox) {
  const unit = titleBox.height;
  const region = {
    ...translateBox(titleBox, 0, REGION_UNDER_TITLE.y * unit),
    width: REGION_UNDER_TITLE.width * unit,
    height: REGION_UNDER_TITLE.height * unit,
  };
  const boxes = await detectText(context, region, TITLE_HEIGHT_IN_DETECTOR / unit);
  return getParallelLines(titleBox, boxes)
    .map(({ box }) => box)
    .filter((box) => hasNumberProportions(box) && box.width > MIN_NUMBER_WIDTH * unit)
    .slice(0, UNDER_TITLE_CANDIDATE_COUNT);
}

/** From the cheapest search to the most thorough. */
async function* searchPhoto(context) {
  const { photo } = context;
  for (const { maxSideLength, thresholdPosition } of PATTERN_PASSES) {
    const levelIndex = photo.levels.findIndex(
      ({ width, height }) => Math.max(width, height) <= maxSideLength,
    );
    const boxes = findNumberPatterns(photo, levelIndex, thresholdPosition);
    yield* boxes.slice(0, PATTERN_CANDIDATE_COUNT).map(addLeading);
  }
  if (isBlurred(photo, MIN_LEGIBLE_SHARPNESS)) return;

  const scale = Math.min(
    MAX_DETECTOR_SCALE,
    Math.sqrt(DETECTOR_PIXEL_COUNT / (photo.width * photo.height)),
  );
  const boxes = await detectText(context, getBounds(photo), scale);
  yield* rankNumberCandidates(photo, boxes).slice(0, DETECTOR_CANDIDATE_COUNT);
}

/** Upside-down text gives no run of probable letters, so this settles the reading direction. */
function containsWord(steps) {
  const symbols = decodeCharacters(steps, MIXED_ALPHABET).map(({ symbol, probability }) =>
    probability > 0.9 ? symbol : '?',
  );
  return /[A-Z]{5}/i.test(symbols.join(''));
}

/** Yields the reading of each line that may be the number. The card's title ends the search. */
export async function* readNumberCandidates(context) {
  const triedBoxes = [];
  for await (const box of searchPhoto(context)) {
    if (triedBoxes.some((triedBox) => isSameLine(triedBox, box))) continue;
    const line = await readCardNumber(context, box);
    triedBoxes.push(box);
    if (line.isLegible || containsWord(line.steps)) triedBoxes.push(reverseBox(box));
    yield line;

    if (containsCardTitle(decodeText(line.steps, NAME_ALPHABET))) {
      for (const lowerBox of await searchUnderTitle(context, line.box)) {
        yield readCardNumber(context, lowerBox);
      }
      return;
    }
  }
}
