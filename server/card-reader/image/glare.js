import { getQuantile } from '../statistics.js';
import { translateBox } from './geometry.js';
import { sampleBox } from './sampling.js';

const SPOT_RASTER_SIZE = 14;
// In line heights.
const LINE_SPACING = 1.65;
const SPOT_WIDTH = 0.6;
// Gray levels.
const SATURATED_BACKGROUND = 253;
const UNSATURATED_BACKGROUND = 236;
const UNFADED_INK = 95;
const FADED_INK = 140;
const INVISIBLE_INK = 243;

/** The gray levels `x` line heights from the left end of `textBox` and `y` line heights below. */
function measureSpot(photo, textBox, x, y = 0) {
  const { width, height } = textBox;
  const box = {
    ...translateBox(textBox, x * height - width / 2, y * height),
    width: SPOT_WIDTH * height,
  };
  const { pixels } = sampleBox(photo, box, SPOT_RASTER_SIZE, SPOT_RASTER_SIZE);
  return {
    darkest: getQuantile(pixels, 0.03),
    median: getQuantile(pixels, 0.5),
    background: getQuantile(pixels, 0.92),
  };
}

function isSaturated({ median, darkest }) {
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

/** Whether glare may have erased letters in, beside, above or below a line of text. */
export function hasGlareOnLine(photo, textBox) {
  const length = textBox.width / textBox.height;
  const measure = (x, y) => measureSpot(photo, textBox, x, y);
  const hasHiddenEnd = (endX, direction) =>
    [1, 2, 3, 4].some((step) => isSaturated(measure(endX + direction * step * SPOT_WIDTH))) &&
    isFadingOut(
      measure(endX - 2.5 * direction * SPOT_WIDTH),
      measure(endX - 0.5 * direction * SPOT_WIDTH),
    );
  const hasHiddenLine = (direction) =>
    [1, 2, 3, 4].every((step) =>
      isSaturated(measure(step * SPOT_WIDTH, direction * LINE_SPACING)),
    ) && isBesideGlare(measure(SPOT_WIDTH / 2));
  const spots = Array.from({ length: length / SPOT_WIDTH }, (_, index) =>
    measure((index + 0.5) * SPOT_WIDTH),
  );
  // Two blank spots in succession are wider than a word space.
  const hasHiddenMiddle = spots
    .slice(2)
    .some(
      (spot, index) =>
        isSaturated(spot) && isSaturated(spots[index + 1]) && isBesideGlare(spots[index]),
    );
  return (
    hasHiddenMiddle || hasHiddenEnd(0, -1) || hasHiddenEnd(length, 1) || [-1, 1].some(hasHiddenLine)
  );
}

/** Whether a patch, as opposed to all, of the area at and under `lineBox` is saturated. */
export function hasGlareBelow(photo, lineBox, lineCount) {
  const offsets = Array.from({ length: lineCount }, (_, index) => index);
  const stepX = lineBox.width / lineBox.height / (lineCount - 1);
  const spots = offsets.flatMap((y) =>
    offsets.map((x) => measureSpot(photo, lineBox, x * stepX, y)),
  );
  return (
    spots.some(isSaturated) && spots.some(({ background }) => background < UNSATURATED_BACKGROUND)
  );
}
