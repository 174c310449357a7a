import { containsCardTitle } from './card-kind.js';
import { matchCountry } from './country.js';
import { isBlurred, isNearPhotoEdge, measureSpot } from '../image/defects.js';
import { translateBox } from '../image/geometry.js';
import { NAME_ALPHABET, NUMBER_ALPHABET, decodeText } from '../ocr/decode-text.js';

const NUMBER_FRAGMENT_PATTERN = /^\d\d[01]\d([0-3]\d?(-([5-8]\d{0,5})?)?)?$|^\d{0,5}-[5-8]\d{6}$/;
// In line heights.
const WORD_SPACE_MARGIN = 1.2;
const NUMBER_MARGIN = 0.2;
const LINE_SPACING = 1.65;
const SPOT_WIDTH = 0.6;
// Gray levels.
const SATURATED_BACKGROUND = 253;
const UNSATURATED_BACKGROUND = 236;
const UNFADED_INK = 95;
const FADED_INK = 140;
const INVISIBLE_INK = 243;

/** The spot `x` line heights along `textBox` from its left end and `y` line heights below it. */
function measureSpotAt(photo, textBox, x, y = 0) {
  const { width, height } = textBox;
  return measureSpot(photo, {
    ...translateBox(textBox, x * height - width / 2, y * height),
    width: SPOT_WIDTH * height,
  });
}

function isBurntOut({ median, darkest }) {
  return median >= SATURATED_BACKGROUND && darkest >= INVISIBLE_INK;
}

/** On an evenly white card, the letter beside a blank spot is dark and on white itself. */
function isBesideGlare({ background, darkest }) {
  return darkest > FADED_INK || background < UNSATURATED_BACKGROUND;
}

/** Whether the ink, fading as it does toward `outerSpot`, would be invisible a word space further. */
function isFadingOut(innerSpot, outerSpot) {
  const extrapolatedInk = outerSpot.darkest + 1.3 * (outerSpot.darkest - innerSpot.darkest);
  // A white spot this near to unaffected letters has a hard edge, where ink vanishes without fading.
  const hasHardEdge = innerSpot.darkest < UNFADED_INK && innerSpot.background < INVISIBLE_INK;
  return extrapolatedInk >= INVISIBLE_INK || hasHardEdge;
}

function hasGlareOnLine(photo, textBox) {
  const length = textBox.width / textBox.height;
  const measure = (x, y) => measureSpotAt(photo, textBox, x, y);
  const hasHiddenEnd = (endX, direction) =>
    [1, 2, 3, 4].some((step) => isBurntOut(measure(endX + direction * step * SPOT_WIDTH))) &&
    isFadingOut(
      measure(endX - 2.5 * direction * SPOT_WIDTH),
      measure(endX - 0.5 * direction * SPOT_WIDTH),
    );
  const hasHiddenLine = (direction) =>
    [1, 2, 3, 4].every((step) =>
      isBurntOut(measure(step * SPOT_WIDTH, direction * LINE_SPACING)),
    ) && isBesideGlare(measure(SPOT_WIDTH / 2));
  const spots = Array.from({ length: length / SPOT_WIDTH }, (_, index) =>
    measure((index + 0.5) * SPOT_WIDTH),
  );
  // Two blank spots in succession are wider than a word space.
  const hasHiddenMiddle = spots
    .slice(2)
    .some(
      (spot, index) =>
        isBurntOut(spot) && isBurntOut(spots[index + 1]) && isBesideGlare(spots[index]),
    );
  return (
    hasHiddenMiddle || hasHiddenEnd(0, -1) || hasHiddenEnd(length, 1) || [-1, 1].some(hasHiddenLine)
  );
}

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
  const offsets = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
  const isCutOff = offsets.some((y) =>
    isNearPhotoEdge(photo, translateBox(lineBox, 0, y * lineBox.height), WORD_SPACE_MARGIN),
  );
  if (isCutOff) return 'cut_off';

  const stepX = lineBox.width / lineBox.height / offsets.at(-1);
  const spots = offsets.flatMap((y) =>
    offsets.map((x) => measureSpotAt(photo, lineBox, x * stepX, y)),
  );
  const hasGlare =
    spots.some(isBurntOut) && spots.some(({ background }) => background < UNSATURATED_BACKGROUND);
  return hasGlare ? 'glare' : 'blur';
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
