import { getParallelLines, sliceBox, toLocalPoint, translateBox } from '../image/geometry.js';
import { detectText } from '../ocr/detect-text.js';

// In widths of the number, from its center.
const SEARCH_REGION = { x: 0.5, y: 0.6, width: 2.75, height: 1.5 };
const MAX_FRAGMENT_GAP = 1.5;

/** Perspective shifts the column sideways, so the tolerance grows with the distance. */
function isInValueColumn({ left, right, y }) {
  return y > 0.07 && left < 0.15 + 0.2 * y && right > (left > -0.25 ? 0.03 : 0.15);
}

function isContinuation(rowBox, fragmentBox) {
  const { x, y } = toLocalPoint(rowBox, fragmentBox);
  const gap = x - (fragmentBox.width + rowBox.width) / 2;
  return (
    Math.abs(y) < 0.4 * rowBox.height &&
    gap > -fragmentBox.width &&
    gap < MAX_FRAGMENT_GAP * rowBox.height
  );
}

/** The rows of the column under the number, from top to bottom, with split lines joined. */
export function groupValueRows(numberBox, boxes) {
  const lines = getParallelLines(numberBox, boxes).sort((a, b) => a.left - b.left);
  const unusedLines = new Set(lines);
  const rows = [];
  for (const line of lines.filter(isInValueColumn)) {
    if (!unusedLines.delete(line)) continue;
    let { box } = line;
    for (const fragment of unusedLines) {
      if (!isContinuation(box, fragment.box)) continue;
      const right = toLocalPoint(box, fragment.box).x + fragment.box.width / 2;
      box = sliceBox(box, -box.width / 2, right);
      unusedLines.delete(fragment);
    }
    rows.push({ box, y: line.y });
  }
  return rows.sort((first, second) => first.y - second.y).map(({ box }) => box);
}

/** Detects the rows again on an upright crop in which the number is `numberWidth` pixels wide. */
export async function findValueRows(context, numberBox, numberWidth) {
  const { x, y, width, height } = SEARCH_REGION;
  const unit = numberBox.width;
  const region = {
    ...translateBox(numberBox, x * unit, y * unit),
    width: width * unit,
    height: height * unit,
  };
  return groupValueRows(numberBox, await detectText(context, region, numberWidth / unit));
}
