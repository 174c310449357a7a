import { readCardNumber } from './fields/card-number.js';
import { diagnoseMissingNumber } from './fields/hints.js';
import { findNumberCandidates } from './fields/number-search.js';
import { readFields } from './fields/read-fields.js';
import { decodePhoto } from './image/decode-photo.js';
import { isSameLine, reverseBox } from './image/geometry.js';
import { MIXED_ALPHABET, decodeCharacters } from './ocr/decode-text.js';

const EMPTY_RESULT = {
  fullName: null,
  idNumber: null,
  nationality: null,
  birthDate: null,
  confidence: 0,
  hint: null,
};
const MIN_NUMBER_CONFIDENCE = 0.8;
const MIN_SUBJECT_NUMBER_WIDTH = 0.18;

/** A number this large is on the photographed document, not on a receipt beside it. */
function isMainSubject(photo, numberBox) {
  return numberBox.width > MIN_SUBJECT_NUMBER_WIDTH * Math.max(photo.width, photo.height);
}

/** Upside-down text gives no run of probable letters, so this settles the reading direction. */
function containsWord(steps) {
  const symbols = decodeCharacters(steps, MIXED_ALPHABET).map(({ symbol, probability }) =>
    probability > 0.9 ? symbol : '?',
  );
  return /[A-Z]{5}/i.test(symbols.join(''));
}

/** Reads the front of a residence card. All four fields are null unless every one is certain. */
export async function readCard(models, photoBuffer) {
  const context = { models, photo: await decodePhoto(photoBuffer) };
  const triedBoxes = [];
  const otherLines = [];

  for await (const box of findNumberCandidates(context)) {
    if (triedBoxes.some((triedBox) => isSameLine(triedBox, box))) continue;
    const number = await readCardNumber(context, box);
    const isLegible = number.confidence >= MIN_NUMBER_CONFIDENCE;
    triedBoxes.push(box);
    if (isLegible || containsWord(number.steps)) triedBoxes.push(reverseBox(box));

    if (isLegible && number.birthDate) {
      const result = await readFields(context, number);
      if (result) return { ...EMPTY_RESULT, ...result };
    } else {
      otherLines.push(number);
    }
    if (isLegible && isMainSubject(context.photo, number.box)) {
      return { ...EMPTY_RESULT, hint: 'no_card' };
    }
  }
  return { ...EMPTY_RESULT, hint: diagnoseMissingNumber(context.photo, otherLines) };
}
