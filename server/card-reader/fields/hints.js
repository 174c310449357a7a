import { containsCardTitle } from './card-kind.js';
import { matchCountry } from './country.js';
import { isBlurred, isNearPhotoEdge } from '../image/defects.js';
import { translateBox } from '../image/geometry.js';
import { hasGlareBelow, hasGlareOnLine } from '../image/glare.js';
import { NAME_ALPHABET, NUMBER_ALPHABET, decodeText } from '../ocr/decode-text.js';

const NUMBER_FRAGMENT_PATTERN = /^\d\d[01]\d([0-3]\d?(-([5-8]\d{0,5})?)?)?$|^\d{0,5}-[5-8]\d{6}$/;
// In line heights.
const WORD_SPACE_MARGIN = 1.2;
const NUMBER_MARGIN = 0.2;
const COLUMN_HEIGHT = 10;

/**
 * The edge of the photo or glare can remove whole words and leave the rest perfectly legible.
 *
 * @returns {'cut_off' | 'glare' | null}
 */
export function findHiddenText(photo, { numberBox, nameBoxes, countryBox }) {
  const isCutOff =
    isNearPhotoEdge(photo, numberBox, NUMBER_MARGIN) ||
    [...nameBoxes, countryBox].some((box) => isNearPhotoEdge(photo, box, WORD_SPACE_MARGIN));
  if (isCutOff) return 'cut_off';
  return nameBoxes.some((box) => hasGlareOnLine(photo, box)) ? 'glare' : null;
}

/** The likeliest reason why the rows at and under `lineBox`, a line of a card, were unreadable. */
export function diagnoseUnreadCard(photo, lineBox) {
  const rowBoxes = Array.from({ length: COLUMN_HEIGHT }, (_, index) =>
    translateBox(lineBox, 0, index * lineBox.height),
  );
  if (rowBoxes.some((box) => isNearPhotoEdge(photo, box, WORD_SPACE_MARGIN))) return 'cut_off';
  return hasGlareBelow(photo, lineBox, COLUMN_HEIGHT) ? 'glare' : 'blur';
}

/** The hint for a photo with no readable number, from the `lines` that were tried as one. */
export function diagnoseMissingNumber(photo, lines) {
  const findLine = (alphabet, predicate) =>
    lines.find(({ steps }) => predicate(decodeText(steps, alphabet)));
  const isAtEdge = ({ box }) => isNearPhotoEdge(photo, box, WORD_SPACE_MARGIN);
  const title = findLine(NAME_ALPHABET, containsCardTitle);
  const fragment = findLine(NUMBER_ALPHABET, (text) => NUMBER_FRAGMENT_PATTERN.test(text));
  const country = findLine(NAME_ALPHABET, matchCountry);

  if (fragment && isAtEdge(fragment)) return 'cut_off';
  if ((title || country) && lines.some(isAtEdge)) return 'cut_off';
  if (title) return diagnoseUnreadCard(photo, (fragment ?? title).box);
  return isBlurred(photo) ? 'blur' : 'no_card';
}
