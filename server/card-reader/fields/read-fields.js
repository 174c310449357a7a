import { hasCardTitle } from './card-kind.js';
import { detectRows } from './detect-rows.js';
import { diagnoseUnreadCard, findHiddenText } from './hints.js';
import { readName } from './name.js';
import { readRows } from './read-rows.js';
import { findMissedNameRow, isLeftAligned, scanRowStarts, sortRows } from './scan-rows.js';
import { MIN_CONFIDENCE } from '../ocr/consensus.js';
import { getTextBox } from '../ocr/line-strip.js';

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

/** The fast scan is reliable only on a left-aligned column; the detector handles the rest. */
async function findColumn(context, numberBox) {
  const column = await readColumn(context, numberBox, scanRowStarts(context.photo, numberBox));
  if (column && isLeftAligned(numberBox, [...getNameBoxes(column), column.country.box])) {
    return column;
  }
  return readColumn(context, numberBox, await detectRows(context, numberBox));
}

/**
 * Reads the rows under `number`. Returns the fields, or a hint if they are uncertain, or null if
 * the number is not on a residence card.
 */
export async function readFields(context, number) {
  const { photo } = context;
  const column = await findColumn(context, number.box);
  if (!column?.hasVisaCode && !(await hasCardTitle(context, number.box))) return null;
  if (!column) return { hint: diagnoseUnreadCard(photo, number.box) };

  const { nameRows, country } = column;
  const hint = findHiddenText(photo, {
    numberBox: number.box,
    nameBoxes: getNameBoxes(column),
    countryBox: country.box,
  });
  if (hint) return { hint };

  const name = await readName(context, nameRows);
  const confidence = Math.min(1, number.confidence, country.confidence, name.confidence);
  if (confidence < MIN_CONFIDENCE) {
    return { confidence, hint: diagnoseUnreadCard(photo, number.box) };
  }
  return {
    fullName: name.text,
    idNumber: number.text,
    nationality: country.text,
    birthDate: number.birthDate,
    confidence,
  };
}
