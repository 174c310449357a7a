import { isNearPhotoEdge, measureSpot } from '../image/defects.js';
import { translateBox } from '../image/geometry.js';

// In line heights.
const WORD_SPACE_MARGIN = 1.2;
const NUMBER_MARGIN = 0.2;
const LINE_SPACING = 1.65;
const SPOT_WIDTH = 0.6;
// Gray levels.
const SATURATED_BACKGROUND = 254;
const UNSATURATED_BACKGROUND = 240;
const FADED_INK = 140;
const VANISHING_INK = 232;

/** The spot `x` line heights along `textBox` from its left end and `y` line heights below it. */
function measureSpotAt(photo, textBox, x, y = 0) {
  const { width, height } = textBox;
  return measureSpot(photo, {
    ...translateBox(textBox, x * height - width / 2, y * height),
    width: SPOT_WIDTH * height,
  });
}

/** A white spot can hide letters if the letter beside it is fading, or if its edge is abrupt. */
function canHideLetters(spot, letterSpot) {
  return (
    spot.background >= SATURATED_BACKGROUND &&
    spot.darkest > VANISHING_INK &&
    (letterSpot.darkest > FADED_INK || letterSpot.background < UNSATURATED_BACKGROUND)
  );
}

function hasGlareOnLine(photo, textBox) {
  const length = textBox.width / textBox.height;
  const measure = (x, y) => measureSpotAt(photo, textBox, x, y);
  const firstLetter = measure(SPOT_WIDTH / 2);
  const lastLetter = measure(length - SPOT_WIDTH / 2);
  const spots = Array.from({ length: length / SPOT_WIDTH }, (_, index) =>
    measure((index + 0.5) * SPOT_WIDTH),
  );
  return (
    canHideLetters(measure(length + SPOT_WIDTH), lastLetter) ||
    [-LINE_SPACING, LINE_SPACING].some((y) =>
      canHideLetters(measure(SPOT_WIDTH, y), firstLetter),
    ) ||
    // One blank spot inside the line is a space; two in succession are wider than a space.
    spots
      .slice(2)
      .some((spot, index) =>
        [spot, spots[index + 1]].every((blank) => canHideLetters(blank, spots[index])),
      ) ||
    (firstLetter.darkest > VANISHING_INK - 40 && canHideLetters(measure(-SPOT_WIDTH), firstLetter))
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
  const backgrounds = offsets.flatMap((y) =>
    offsets.map((x) => measureSpotAt(photo, lineBox, x * stepX, y).background),
  );
  const hasGlare =
    Math.max(...backgrounds) >= SATURATED_BACKGROUND &&
    Math.min(...backgrounds) < UNSATURATED_BACKGROUND;
  return hasGlare ? 'glare' : 'blur';
}
