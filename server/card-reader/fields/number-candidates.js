import { getParallelLines, reverseBox, sliceBox } from '../image/geometry.js';
import { findMaximum, getSum } from '../statistics.js';

const TYPICAL_ASPECT_RATIO = 7.5;
const MIN_ASPECT_RATIO = 3.5;
const MAX_ASPECT_RATIO = 28;

export function hasNumberProportions({ width, height }) {
  return width > MIN_ASPECT_RATIO * height && width < MAX_ASPECT_RATIO * height;
}

/** The number is a line of known proportions at the top of a left-aligned column. */
function scoreCandidate(photo, box, otherBoxes) {
  const column = getParallelLines(box, otherBoxes).filter(
    ({ left, y }) => Math.abs(left) < 0.06 + 0.15 * Math.abs(y),
  );
  const getWeight = ({ left, right }) => Math.min(1, (2 * (right - left)) ** 2);
  const weighLines = (top, bottom) =>
    getSum(column.filter(({ y }) => y > top && y < bottom).map(getWeight));

  const columnScore = Math.min(3, weighLines(0.08, 1.4)) - 0.8 * weighLines(-0.6, -0.05);
  const shapePenalty = 1.5 * Math.abs(Math.log(box.width / box.height / TYPICAL_ASPECT_RATIO));
  const centerDistance = Math.hypot(box.x / photo.width - 0.5, box.y / photo.height - 0.5);
  return columnScore - shapePenalty - 2 * centerDistance + 0.5 * Math.cos(box.angle);
}

/** A label often shares the number's box; the next line shows where the value column starts. */
function removeLabel(box, otherBoxes) {
  const nextLine = getParallelLines(box, otherBoxes).find(
    ({ left, y }) => y > 0.06 && y < 0.3 && left > 0.2 && left < 0.55,
  );
  return nextLine ? sliceBox(box, (nextLine.left - 0.5) * box.width, box.width / 2) : box;
}

/** The boxes that could hold the number, in both reading directions, most likely first. */
export function rankNumberCandidates(photo, boxes) {
  return boxes
    .filter(hasNumberProportions)
    .flatMap((detectedBox) => {
      const otherBoxes = boxes.filter((box) => box !== detectedBox);
      return [detectedBox, reverseBox(detectedBox)].map((orientedBox) => {
        const variants = [orientedBox, removeLabel(orientedBox, otherBoxes)].map((box) => ({
          box,
          score: scoreCandidate(photo, box, otherBoxes),
        }));
        return findMaximum(variants, ({ score }) => score);
      });
    })
    .sort((first, second) => second.score - first.score)
    .map(({ box }) => box);
}
