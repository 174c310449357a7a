import { resizeRegion } from '../image/sampling.js';
import { clamp } from '../statistics.js';
import { CAP_HEIGHT, STRIP_HEIGHT } from './line-strip.js';

const INPUT_HEIGHT = 48;
const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 150;
const PADDING = 0.4 * CAP_HEIGHT;
const INK_FRINGE = 3;

function eraseOutsideSpan({ pixels: source, width, height }, span) {
  const left = Math.max(0, Math.round(span.left - INK_FRINGE));
  const right = Math.min(width, Math.round(span.right + INK_FRINGE));
  const pixels = new Float32Array(source.length);
  for (let y = 0; y < height; y++) {
    pixels.set(source.subarray(y * width + left, y * width + right), y * width + left);
  }
  return { pixels, width, height };
}

/**
 * Runs the recognizer on a span of a line strip, magnified by `scaleX` and `scaleY`. Its time is
 * proportional to `scaleX`.
 *
 * @returns {Promise<{ x: number, getProbability: (symbol: string) => number }[]>} The CTC time
 *   steps, each with its position in the strip.
 */
export async function recognizeText(models, strip, { span = strip.span, scaleX, scaleY = 1.1 }) {
  const region = {
    left: span.left - PADDING,
    right: span.right + PADDING,
    top: (STRIP_HEIGHT - INPUT_HEIGHT / scaleY) / 2,
    bottom: (STRIP_HEIGHT + INPUT_HEIGHT / scaleY) / 2,
  };
  const regionWidth = region.right - region.left;
  const idealStepCount = Math.round((regionWidth * scaleX) / TIME_STEP_WIDTH);
  const stepCount = clamp(idealStepCount, MIN_STEP_COUNT, MAX_STEP_COUNT);
  const ink = eraseOutsideSpan(strip.ink, span);
  const { data, dims } = await models.runRecognizer(
    resizeRegion(ink, region, stepCount * TIME_STEP_WIDTH, INPUT_HEIGHT),
  );
  const classCount = dims[2];
  return Array.from({ length: stepCount }, (_, stepIndex) => ({
    x: region.left + ((stepIndex + 0.5) * regionWidth) / stepCount,
    getProbability: (symbol) => data[stepIndex * classCount + models.classIndexes.get(symbol)],
  }));
}
