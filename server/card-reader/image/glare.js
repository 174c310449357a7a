import { getQuantile } from '../statistics.js';
import { translateBox } from './geometry.js';
import { sampleBox } from './sampling.js';

const SPOT_RASTER_SIZE = 14;
const SPOTS_PAST_END = [1, 2, 3, 4];
// In line heights.
const LINE_SPACING = 1.65;
const SPOT_WIDTH = 0.6;
// A shorter line has too few spots to show how steeply it fades.
const MIN_FADE_LENGTH = 2.7;
// Gray levels.
const SATURATED_BACKGROUND = 253;
const UNSATURATED_BACKGROUND = 236;
const UNLIT_BACKGROUND = 222;
const UNFADED_INK = 95;
const FADED_INK = 140;
const INVISIBLE_INK = 243;
const MIN_FADED_CONTRAST = 22;

/** The gray levels `x` line heights from the left end of `textBox` and `y` line heights below. */
function measureSpot(photo, textBox, x, y = 0) {
  const { width, height } = textBox;
  const box = {
    ...translateBox(textBox, x * height - width / 2, y * height),
    width: SPOT_WIDTH * height,
  };
  const samplePixels = (region) =>
    sampleBox(photo, region, SPOT_RASTER_SIZE, SPOT_RASTER_SIZE).pixels;
  const pixels = samplePixels(box);
  return {
    darkest: getQuantile(pixels, 0.03),
    median: getQuantile(pixels, 0.5),
    // Between blurred letters no pixel is as bright as the card.
    background: getQuantile(samplePixels({ ...box, height: LINE_SPACING * height }), 0.92),
  };
}

function isSaturated({ median, darkest }) {
  return median >= SATURATED_BACKGROUND && darkest >= INVISIBLE_INK;
}

/** The remains of a letter, too faint to count as part of its line. */
function hasFadedInk({ median, darkest }) {
  return darkest > UNFADED_INK && median - darkest > MIN_FADED_CONTRAST;
}

/** On an evenly white card, the letter beside a blank spot is dark and on white itself. */
function isBesideGlare({ background, darkest }) {
  return darkest > FADED_INK || background < UNSATURATED_BACKGROUND;
}

/**
 * Whether letters would be invisible just past the end of a line. `measureInward` gives the spot at
 * a number of spot widths from that end.
 */
function isFadingOut(length, measureInward) {
  const lastInk = measureInward(0).darkest;
  // Two distances, because either may fall on a word space.
  const hasSteepFade = [2, 4].some((distance) => {
    const fadePerSpot = (lastInk - measureInward(distance).darkest) / distance;
    return lastInk + SPOTS_PAST_END.length * fadePerSpot >= INVISIBLE_INK;
  });
  // At the hard edge of a reflection, ink vanishes without fading.
  const { darkest, background } = measureInward(2);
  const hasHardEdge =
    background < UNLIT_BACKGROUND || (darkest < UNFADED_INK && background < INVISIBLE_INK);
  const isShortAndFaded = length < MIN_FADE_LENGTH && lastInk > FADED_INK;
  return hasSteepFade || hasHardEdge || isShortAndFaded;
}

/** Whether glare may have erased letters in, beside, above or below a line of text. */
export function hasGlareOnLine(photo, textBox) {
  const length = textBox.width / textBox.height;
  const measure = (x, y) => measureSpot(photo, textBox, x, y);
  const hasHiddenEnd = (endX, direction) => {
    const outerSpots = SPOTS_PAST_END.map((step) => measure(endX + direction * step * SPOT_WIDTH));
    const measureInward = (distance) => measure(endX - direction * (distance + 0.5) * SPOT_WIDTH);
    if (!outerSpots.some(isSaturated)) return false;
    const fade = measureInward(0).darkest - measureInward(length / SPOT_WIDTH - 1).darkest;
    const hasFadedWord = fade > MIN_FADED_CONTRAST && outerSpots.some(hasFadedInk);
    return hasFadedWord || isFadingOut(length, measureInward);
  };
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
