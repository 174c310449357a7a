import { isOnRow, scanRowStarts, sortRows } from './scan-rows.js';
import { getParallelLines, sliceBox, toLocalPoint } from '../image/geometry.js';
import { detectTextNear } from '../ocr/detect-text.js';

// In widths of the number, from its center.
const SEARCH_REGION = { x: 0.4, y: 0.6, width: 3, height: 1.5 };
const MAX_FRAGMENT_GAP = 1.5;

/** Perspective shifts the column sideways, so the tolerance grows with the distance. */
function isInValueColumn({ left, right, y }) {
  return y > 0.07 && left < 0.15 + 0.2 * y && right > (left > -0.4 ? -0.2 : 0);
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

/** The lines of the column under the number, with the fragments of a split line joined. */
function groupValueRows(numberBox, boxes) {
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
    rows.push(box);
  }
  return rows;
}

/** The rows under the number, from top to bottom, for layouts and photos that defeat the scan. */
export async function detectRows(context, numberBox) {
  const rowStarts = scanRowStarts(context.photo, numberBox);
  // The detector sometimes merges two close lines, and misses very short ones.
  const detectedRows = groupValueRows(
    numberBox,
    await detectTextNear(context, numberBox, SEARCH_REGION),
  ).filter((row) => rowStarts.filter((start) => isOnRow(row, start)).length <= 1);
  const missedRows = rowStarts.filter((start) => !detectedRows.some((row) => isOnRow(row, start)));
  return sortRows(numberBox, [...detectedRows, ...missedRows]);
}
