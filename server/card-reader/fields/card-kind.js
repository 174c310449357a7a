import { distance as getEditDistance } from 'fastest-levenshtein';

import { getParallelLines } from '../image/geometry.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeText } from '../ocr/decode-text.js';
import { detectTextNear } from '../ocr/detect-text.js';
import { CAP_HEIGHT } from '../ocr/glyphs.js';
import { createLineStrip, cropStrip } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const VISA_CODE_PATTERN =
  /\([A-H]-?\d{1,2}(?!\d)|[A-H]-\d{1,2}(-\d{1,2})?\)|^[A-H]-\d{1,2}(?![\dA-Za-z])/;
const VISA_CODE_WIDTH = 3.8 * CAP_HEIGHT;
const TITLE_PHRASES = ['RESIDENCECARD', 'RESIDENTCARD', 'ALIENREGISTRATION', 'OVERSEASKOREAN'];
const MAX_TITLE_ERROR_COUNT = 2;
const TITLE_REGION = { x: 0.1, y: -0.5, width: 3.8, height: 0.9 };
const MIN_TITLE_ASPECT_RATIO = 4;
const MAX_TITLE_CANDIDATE_COUNT = 4;

export function containsVisaCode(text) {
  return VISA_CODE_PATTERN.test(text);
}

export function containsCardTitle(letters) {
  return TITLE_PHRASES.some((phrase) =>
    [...letters].some(
      (_, start) =>
        getEditDistance(phrase, letters.slice(start, start + phrase.length)) <=
        MAX_TITLE_ERROR_COUNT,
    ),
  );
}

/** Reads only the end of the line: the Hangul before a visa code makes the model drop letters. */
export async function endsWithVisaCode(models, strip) {
  const ending = cropStrip(strip, { left: strip.span.right - VISA_CODE_WIDTH });
  const steps = await recognizeText(models, ending);
  return containsVisaCode(decodeText(steps, MIXED_ALPHABET));
}

/** Whether the title of a residence card stands above the number. */
export async function hasCardTitle(context, numberBox) {
  const { models, photo } = context;
  const candidates = getParallelLines(
    numberBox,
    await detectTextNear(context, numberBox, TITLE_REGION),
  )
    .filter(({ box, y }) => y < -0.1 && box.width > MIN_TITLE_ASPECT_RATIO * box.height)
    .sort(
      (first, second) => second.box.width / second.box.height - first.box.width / first.box.height,
    );
  for (const { box } of candidates.slice(0, MAX_TITLE_CANDIDATE_COUNT)) {
    const steps = await recognizeText(models, createLineStrip(photo, box));
    if (containsCardTitle(decodeText(steps, NAME_ALPHABET))) return true;
  }
  return false;
}
