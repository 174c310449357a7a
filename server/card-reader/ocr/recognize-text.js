import { resizeRegion, smoothRaster } from '../image/sampling.js';
import { clamp } from '../statistics.js';
import { CAP_HEIGHT, STRIP_HEIGHT, estimateLetterCount } from './glyphs.js';

/**
 * How a line is presented to the model, in input pixels. The time is proportional to `letterWidth`
 * times `inputHeight`.
 */
const FAST_VIEW = { letterWidth: 20, inputHeight: 32, capHeight: 21 };
export const CONFIRMATION_VIEWS = [
  { letterWidth: 24, inputHeight: 48, capHeight: 31 },
  { letterWidth: 30, inputHeight: 32, capHeight: 23, isSharpened: true },
  { letterWidth: 30, inputHeight: 48, capHeight: 27 },
];

const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 150;
const PADDING = 0.4 * CAP_HEIGHT;
const SHARPENING_PASS_COUNT = 6;
const SHARPENING_AMOUNT = 3;
const INK_FRINGE = 2;

function eraseOutsideSpan({ pixels: source, width, height }, span) {
  const left = Math.max(0, Math.round(span.left - INK_FRINGE));
  const right = Math.min(width, Math.round(span.right + INK_FRINGE));
  const pixels = new Float32Array(source.length);
  for (let y = 0; y < height; y++) {
    pixels.set(source.subarray(y * width + left, y * width + right), y * width + left);
  }
  return { pixels, width, height };
}

/** An unsharp mask, which reopens the gaps between blurred letters. */
function sharpenInk(ink) {
  const fine = smoothRaster(ink);
  let coarse = fine;
  for (let pass = 0; pass < SHARPENING_PASS_COUNT; pass++) coarse = smoothRaster(coarse);
  const pixels = fine.pixels.map((value, index) =>
    clamp(value + SHARPENING_AMOUNT * (value - coarse.pixels[index]), 0, 1.3),
  );
  return { ...ink, pixels };
}

/**
 * Runs the recognizer on the text of a line strip.
 *
 * @returns {Promise<{ x: number, probabilities: Float32Array }[]>} The CTC time steps, each with
 *   its position in the strip and the probabilities of `MODEL_CLASSES`.
 */
export async function recognizeText(models, strip, view = FAST_VIEW) {
  const { letterWidth, inputHeight, capHeight, isSharpened } = view;
  const { span, minLetterCount = 0 } = strip;
  const regionHeight = (inputHeight * CAP_HEIGHT) / capHeight;
  const region = {
    left: span.left - PADDING,
    right: span.right + PADDING,
    top: (STRIP_HEIGHT - regionHeight) / 2,
    bottom: (STRIP_HEIGHT + regionHeight) / 2,
  };
  const regionWidth = region.right - region.left;
  const inputWidth =
    Math.max(minLetterCount, estimateLetterCount(strip.ink, span) + 1) * letterWidth;
  const stepCount = clamp(Math.round(inputWidth / TIME_STEP_WIDTH), MIN_STEP_COUNT, MAX_STEP_COUNT);
  const ink = eraseOutsideSpan(isSharpened ? sharpenInk(strip.ink) : strip.ink, span);
  const { data, dims } = await models.runRecognizer(
    resizeRegion(ink, region, stepCount * TIME_STEP_WIDTH, inputHeight),
  );
  const classCount = dims[2];
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    x: region.left + ((stepIndex + 0.5) * regionWidth) / stepCount,
    probabilities: data.subarray(stepIndex * classCount, (stepIndex + 1) * classCount),
  }));
}
