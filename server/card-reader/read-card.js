import { hasCardTitle } from './fields/card-kind.js';
import { readCardNumber } from './fields/card-number.js';
import { diagnoseUnreadCard } from './fields/hints.js';
import { findNumberCandidates } from './fields/number-search.js';
import { MIN_CONFIDENCE, readFields } from './fields/read-fields.js';
import { decodePhoto } from './image/decode-photo.js';
import { isBlurred } from './image/defects.js';
import { isSameLine } from './image/geometry.js';

const EMPTY_FIELDS = { fullName: null, idNumber: null, nationality: null, birthDate: null };

/** The hint for a photo with no readable number, from the `lines` that were tried as one. */
async function explainMissingNumber(context, lines) {
  const fragment = lines.find(({ isFragment }) => isFragment);
  const isFragmentOnCard = fragment && (await hasCardTitle(context, fragment.box));
  const cardLine = isFragmentOnCard ? fragment : lines.find(({ isTitle }) => isTitle);
  if (cardLine) return diagnoseUnreadCard(context.photo, cardLine.box);
  return isBlurred(context.photo) ? 'blur' : 'no_card';
}

/** Reads the front of a residence card. All four fields are null unless every one is certain. */
export async function readCard(models, photoBuffer) {
  const context = { models, photo: await decodePhoto(photoBuffer) };
  const triedBoxes = [];
  const lines = [];

  for await (const box of findNumberCandidates(context)) {
    if (triedBoxes.some((triedBox) => isSameLine(triedBox, box))) continue;
    const number = await readCardNumber(context, box);
    if (number.text && number.confidence >= MIN_CONFIDENCE) {
      const outcome = await readFields(context, number);
      if (outcome)
        return {
          ...(outcome.fields ?? EMPTY_FIELDS),
          confidence: outcome.confidence,
          hint: outcome.hint,
        };
      triedBoxes.push(box);
    } else {
      lines.push(number);
      if (!number.isFragment) triedBoxes.push(box);
    }
  }
  return { ...EMPTY_FIELDS, confidence: 0, hint: await explainMissingNumber(context, lines) };
}
