import { containsVisaCode, endsWithVisaCode } from './card-kind.js';
import { isUppercaseLatin, removeBracketedText, removeLabel } from './latin-text.js';
import { readCountry } from './nationality.js';
import { containsPoint, toPhotoPoint } from '../image/geometry.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeCharacters, decodeText } from '../ocr/decode-text.js';
import { CAP_HEIGHT } from '../ocr/glyphs.js';
import { createLineStrip, cropStrip, getTextBox, refitStrip, toStripX } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const MAX_LATIN_ROW_COUNT = 4;
const MAX_ROW_COUNT = 10;
const MAX_ROWS_AFTER_COUNTRY = 3;
// Relative to the height of the number.
const MAX_LABEL_HEIGHT = 0.8;
const PROBE_WIDTH = 3 * CAP_HEIGHT;
const LABEL_PATTERN =
  /^.{0,2}NAME$|COUNTRY|REGION$|NATIONALITY|REGISTRATION|STATUS$|^SEX[MF]?$|SPECIMEN/;

/** Reading only the start of a small row is enough to tell a Korean label from a value. */
async function isSmallLabel(models, strip, numberBox) {
  const { left, right } = strip.span;
  if (strip.box.height > MAX_LABEL_HEIGHT * numberBox.height || right - left < 2 * PROBE_WIDTH) {
    return false;
  }
  const probe = cropStrip(strip, { right: left + PROBE_WIDTH });
  const characters = decodeCharacters(await recognizeText(models, probe), NAME_ALPHABET);
  return !characters.some(({ symbol, probability }) => /[A-Z]/.test(symbol) && probability > 0.5);
}

/** Recognizes a row without its label, or returns null if it is only a label. */
async function recognizeValue({ models, photo }, strip, numberBox) {
  const columnX = toStripX(strip, toPhotoPoint(numberBox, -numberBox.width / 2, 0));
  const mayStartWithLabel = strip.span.left < columnX - CAP_HEIGHT;
  if (!mayStartWithLabel && (await isSmallLabel(models, strip, numberBox))) return null;

  const steps = await recognizeText(models, strip);
  const labelLimitX = Math.min(
    columnX + CAP_HEIGHT / 2,
    removeBracketedText(strip, steps).span.right,
  );
  const valueStrip = mayStartWithLabel ? removeLabel(strip, steps, labelLimitX) : strip;
  if (valueStrip === strip) return { strip, steps };

  // The label distorted the fit of the baseline and the height.
  const refittedStrip = refitStrip(photo, valueStrip);
  return { strip: refittedStrip, steps: await recognizeText(models, refittedStrip) };
}

function isLatinValue({ strip, steps }) {
  return (
    isUppercaseLatin(removeBracketedText(strip, steps), steps) &&
    !LABEL_PATTERN.test(decodeText(steps, NAME_ALPHABET))
  );
}

/**
 * Reads down the value column as far as the visa code. The country is the last row that spells one,
 * since a name may end in JORDAN or GEORGIA; the Latin rows above it are the name.
 */
export async function readRows(context, numberBox, rowBoxes) {
  const rows = [];
  let country = null;
  let nameRows = [];
  let rowLimit = MAX_ROW_COUNT;
  let hasVisaCode = false;

  for (let index = 0; index < Math.min(rowLimit, rowBoxes.length); index++) {
    const strip = createLineStrip(context.photo, rowBoxes[index]);
    const isDuplicate = rows.some((row) => containsPoint(row.strip.box, getTextBox(strip)));
    if (isDuplicate) continue;
    hasVisaCode = country !== null && (await endsWithVisaCode(context.models, strip));
    if (hasVisaCode) break;
    const row = await recognizeValue(context, strip, numberBox);
    if (!row) continue;
    hasVisaCode = rows.length > 0 && containsVisaCode(decodeText(row.steps, MIXED_ALPHABET));
    if (hasVisaCode) break;
    if (!isLatinValue(row)) continue;

    const rowCountry = rows.length > 0 && (await readCountry(context.models, row));
    if (rowCountry) {
      country = rowCountry;
      nameRows = [...rows];
      rowLimit = index + 1 + MAX_ROWS_AFTER_COUNTRY;
    }
    rows.push(row);
    if (rows.length > MAX_LATIN_ROW_COUNT) break;
  }
  // An unknown Latin row before the visa code is the real country; `country` is then a name.
  const hasUnknownCountry = hasVisaCode && rows.length > nameRows.length + 1;
  return country && !hasUnknownCountry ? { nameRows, country, hasVisaCode } : null;
}
