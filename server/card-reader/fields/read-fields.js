import { hasCardTitle } from './card-kind.js';
import { detectRows } from './detect-rows.js';
import { diagnoseUnreadCard, findHiddenText } from './hints.js';
import { readName } from './name.js';
import { readRows } from './read-rows.js';
import { findMissedNameRow, isLeftAligned, scanRowStarts, sortRows } from './scan-rows.js';
import { getTextBox } from '../ocr/line-strip.js';

const MIN_CONFIDENCE = 0.75;

function getNameBoxes({ nameRows }) {
  return nameRows.map(({ strip }) => getTextBox(strip));
}

async function readColumn(context, numberBox, rowBoxes) {
  const column = await readRows(context, numberBox, rowBoxes);
  const missedRow =
    column && findMissedNameRow(context.photo, getNameBoxes(column).at(-1), rowBoxes);
  return missedRow
    ? readRows(context, numberBox, sortRows(numberBox, [...rowBoxes, missedRow]))
    : column;
}

/** Yields the column as found by the fast scan, if it is left-aligned, then by the detector. */
async function* readColumns(context, numberBox) {
  const column = await readColumn(context, numberBox, scanRowStarts(context.photo, numberBox));
  if (column && isLeftAligned(numberBox, [...getNameBoxes(column), column.country.box]))
    yield column;
  const detectedColumn = await readColumn(context, numberBox, await detectRows(context, numberBox));
  if (detectedColumn) yield detectedColumn;
}

/**
 * Reads the rows under `number`. Returns the fields, or a hint if they are uncertain, or null if
 * the number is not on a residence card.
 */
export async function readFields(context, number) {
  const { models, photo } = context;
  let bestConfidence = 0;
  let isCard = false;

  for await (const column of readColumns(context, number.box)) {
    const { nameRows, country, hasVisaCode } = column;
    isCard ||= hasVisaCode || (await hasCardTitle(context, number.box));
    if (!isCard) return null;

    const hint = findHiddenText(photo, {
      numberBox: number.box,
      nameBoxes: getNameBoxes(column),
      countryBox: country.box,
    });
    if (hint) return { confidence: 0, hint };

    const name = await readName(models, nameRows);
    const confidence = Math.min(1, number.confidence, country.confidence, name.confidence);
    if (confidence >= MIN_CONFIDENCE) {
      return {
        fullName: name.text,
        idNumber: number.text,
        nationality: country.text,
        birthDate: number.birthDate,
        confidence,
      };
    }
    bestConfidence = Math.max(bestConfidence, confidence);
  }
  isCard ||= await hasCardTitle(context, number.box);
  return isCard
    ? { confidence: bestConfidence, hint: diagnoseUnreadCard(photo, number.box) }
    : null;
}
