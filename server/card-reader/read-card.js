import { readCardNumber } from './fields/card-number.js';
import { diagnoseMissingNumber } from './fields/hints.js';
import { findNumberCandidates } from './fields/number-search.js';
import { readFields } from './fields/read-fields.js';
import { decodePhoto } from './image/decode-photo.js';
import { isSameLine, reverseBox } from './image/geometry.js';

const EMPTY_RESULT = {
  fullName: null,
  idNumber: null,
  nationality: null,
  birthDate: null,
  confidence: 0,
  hint: null,
};
const MIN_NUMBER_CONFIDENCE = 0.8;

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
    if (isLegible) triedBoxes.push(reverseBox(box));

    if (isLegible && number.birthDate) {
      const result = await readFields(context, number);
      if (result) return { ...EMPTY_RESULT, ...result };
    } else {
      otherLines.push(number);
    }
  }
  return { ...EMPTY_RESULT, hint: diagnoseMissingNumber(context.photo, otherLines) };
}
