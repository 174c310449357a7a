import { resizeRegion } from '../image/sampling.js';
import { clamp } from '../statistics.js';
import { CAP_HEIGHT, STRIP_HEIGHT, estimateLetterCount } from './glyphs.js';

const INPUT_HEIGHT = 48;
const TIME_STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 150;
const PADDING = 0.4 * CAP_HEIGHT;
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

/**
 * Runs the recognizer on the text of a line strip, scaled so that an average letter measures
 * `letterWidth` by `capHeight` pixels. Its time is proportional to `letterWidth`.
 *
 * @returns {Promise<{ x: number, getProbability: (symbol: string) => number }[]>} The CTC time
 *   steps, each with its position in the strip.
 */
export async function recognizeText(models, strip, { letterWidth, capHeight = 31 }) {
  const { span } = strip;
  const regionHeight = (INPUT_HEIGHT * CAP_HEIGHT) / capHeight;
  const region = {
    left: span.left - PADDING,
    right: span.right + PADDING,
    top: (STRIP_HEIGHT - regionHeight) / 2,
    bottom: (STRIP_HEIGHT + regionHeight) / 2,
  };
  const regionWidth = region.right - region.left;
  const inputWidth = (estimateLetterCount(strip.ink, span) + 1) * letterWidth;
  const stepCount = clamp(Math.round(inputWidth / TIME_STEP_WIDTH), MIN_STEP_COUNT, MAX_STEP_COUNT);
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
