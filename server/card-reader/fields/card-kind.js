import { distance as getEditDistance } from 'fastest-levenshtein';

import { getParallelLines } from '../image/geometry.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeText } from '../ocr/decode-text.js';
import { CAP_HEIGHT, createLineStrip } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const VISA_CODE_PATTERN = /\([A-H]-?\d{1,2}(?!\d)|[A-H]-\d{1,2}\)|^[A-H]-\d{1,2}(?![\dA-Za-z])/;
const VISA_CODE_WIDTH = 3.8 * CAP_HEIGHT;
const TITLE_PHRASES = ['RESIDENCECARD', 'RESIDENTCARD', 'ALIENREGISTRATION', 'OVERSEASKOREAN'];
const MAX_TITLE_ERROR_COUNT = 2;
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
  const { left, right } = strip.span;
  const span = { left: Math.max(left, right - VISA_CODE_WIDTH), right };
  const steps = await recognizeText(models, strip, { span, scaleX: 0.75, scaleY: 1 });
  return containsVisaCode(decodeText(steps, MIXED_ALPHABET));
}

/** Whether one of the `boxes` above the number is the title of a residence card. */
export async function hasCardTitle({ models, photo }, numberBox, boxes) {
  const candidates = getParallelLines(numberBox, boxes)
    .filter(({ left, right, y }) => y < -0.1 && y > -1 && right > -0.2 && left < 1.7)
    .sort(
      (first, second) => second.box.width / second.box.height - first.box.width / first.box.height,
    );
  for (const { box } of candidates.slice(0, MAX_TITLE_CANDIDATE_COUNT)) {
    const steps = await recognizeText(models, createLineStrip(photo, box), { scaleX: 0.6 });
    if (containsCardTitle(decodeText(steps, NAME_ALPHABET))) return true;
  }
  return false;
}
