import { diagnoseMissingNumber } from './fields/hints.js';
import { readNumberCandidates } from './fields/number-search.js';
import { readFields } from './fields/read-fields.js';
import { decodePhoto } from './image/decode-photo.js';

const EMPTY_RESULT = {
  fullName: null,
  idNumber: null,
  nationality: null,
  birthDate: null,
  confidence: 0,
  hint: null,
};
const MIN_SUBJECT_NUMBER_WIDTH = 0.18;

/** A number this large is on the photographed document, not on a receipt beside it. */
function isMainSubject(photo, numberBox) {
  return numberBox.width > MIN_SUBJECT_NUMBER_WIDTH * Math.max(photo.width, photo.height);
}

/** Reads the front of a residence card. All four fields are null unless every one is certain. */
export async function readCard(models, photoBuffer) {
  const context = { models, photo: await decodePhoto(photoBuffer) };
  const otherLines = [];

  for await (const number of readNumberCandidates(context)) {
    if (number.isLegible && number.birthDate) {
      const result = await readFields(context, number);
      if (result) return { ...EMPTY_RESULT, ...result };
    } else {
      otherLines.push(number);
    }
    if (number.isLegible && isMainSubject(context.photo, number.box)) {
      return { ...EMPTY_RESULT, hint: 'no_card' };
    }
  }
  return { ...EMPTY_RESULT, hint: diagnoseMissingNumber(context.photo, otherLines) };
}
