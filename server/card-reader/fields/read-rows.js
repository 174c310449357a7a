import { containsVisaCode, endsWithVisaCode } from './card-kind.js';
import {
  MAX_COLUMN_ERROR,
  isUppercaseLatin,
  removeBracketedText,
  removeHangulName,
  removeLabel,
} from './latin-text.js';
import { readCountry, spellsCountry } from './nationality.js';
import { containsPoint, toLocalPoint, toPhotoPoint } from '../image/geometry.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeCharacters, decodeText } from '../ocr/decode-text.js';
import { CAP_HEIGHT } from '../ocr/glyphs.js';
import {
  createLineStrip,
  cropStrip,
  getTextBox,
  isWellFitted,
  refitStrip,
  toStripX,
} from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';
import { getMedian } from '../statistics.js';

const MAX_LATIN_ROW_COUNT = 4;
const MAX_ROW_COUNT = 10;
const MAX_ROWS_AFTER_COUNTRY = 3;
const MIN_FIRST_LINE_LENGTH = 2;
const MIN_COUNTRY_LENGTH = 3;
// Relative to the height of the number.
const MAX_LABEL_HEIGHT = 0.8;
const MAX_VALUE_HEIGHT = 1.4;
// In heights of the country.
const MAX_VISA_CODE_DISTANCE = 6;
const PROBE_WIDTH = 3 * CAP_HEIGHT;
const LABEL_PATTERN =
  /^.{0,2}NAME$|COUNTRY|REGION$|NATIONALITY|REGISTRATION|STATUS$|^SEX[MF]?$|SPECIMEN/;

function createRowStrip(photo, rowBox, numberBox) {
  const maxHeight = MAX_VALUE_HEIGHT * numberBox.height;
  const strip = createLineStrip(photo, { ...rowBox, shear: numberBox.shear }, { maxHeight });
  return isWellFitted(strip) ? strip : refitStrip(photo, strip);
}

function isFarBelow(countryBox, rowBox) {
  return toLocalPoint(countryBox, rowBox).y > MAX_VISA_CODE_DISTANCE * countryBox.height;
}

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

/** The strip column under the start of the number. Diagonal letters can falsify either shear. */
function getColumnX(strip, numberBox) {
  const shear = getMedian([strip.box.shear, numberBox.shear, 0]);
  const numberStart = toPhotoPoint(numberBox, -numberBox.width / 2, 0);
  return toStripX({ ...strip, box: { ...strip.box, shear } }, numberStart);
}

/** Recognizes a row without its label, or returns null if it is only a label. */
async function recognizeValue({ models, photo }, strip, numberBox) {
  const columnX = getColumnX(strip, numberBox);
  const mayStartWithLabel = strip.span.left < columnX - MAX_COLUMN_ERROR;
  if (!mayStartWithLabel && (await isSmallLabel(models, strip, numberBox))) return null;

  const steps = await recognizeText(models, strip);
  const valueStrip = mayStartWithLabel ? removeLabel(strip, steps, columnX) : strip;
  if (valueStrip === strip || spellsCountry(steps)) return { strip: valueStrip, steps };

  // The label distorted the fit of the baseline and the height.
  const refittedStrip = refitStrip(photo, valueStrip);
  return { strip: refittedStrip, steps: await recognizeText(models, refittedStrip) };
}

function isLatinValue({ strip, steps }) {
  return (
    isUppercaseLatin(removeHangulName(strip, steps), steps) &&
    !LABEL_PATTERN.test(decodeText(steps, NAME_ALPHABET))
  );
}

/** With no letters beside it, an initial is read too weakly to pass `isLatinValue`. */
function isLoneInitial({ strip, steps }) {
  const { left, right } = strip.span;
  return right - left < CAP_HEIGHT && /^[A-Z]$/.test(decodeText(steps, NAME_ALPHABET));
}

/** Hangul after a short name can spoil all of it, so the part before it is read again alone. */
async function rereadWithoutHangul(models, row) {
  const strip = removeBracketedText(row.strip, row.steps);
  if (strip === row.strip || strip.glyphs.length === 0 || isLatinValue(row)) return row;
  const croppedRow = { strip, steps: await recognizeText(models, strip) };
  return isLatinValue(croppedRow) ? croppedRow : row;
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
    if (country && isFarBelow(country.box, rowBoxes[index])) break;
    const strip = createRowStrip(context.photo, rowBoxes[index], numberBox);
    const isDuplicate = rows.some((row) => containsPoint(row.strip.box, getTextBox(strip)));
    if (isDuplicate) continue;
    hasVisaCode = country !== null && (await endsWithVisaCode(context.models, strip));
    if (hasVisaCode) break;
    let row = await recognizeValue(context, strip, numberBox);
    if (!row) continue;
    hasVisaCode = rows.length > 0 && containsVisaCode(decodeText(row.steps, MIXED_ALPHABET));
    if (hasVisaCode) break;
    if (!country) row = await rereadWithoutHangul(context.models, row);
    const isInName = rows.length > 0 && country === null;
    if (!isLatinValue(row) && !(isInName && isLoneInitial(row))) continue;
    // Hangul or the edge of a shadow can be read as a stray letter or two.
    const letterCount = decodeText(row.steps, NAME_ALPHABET).length;
    if (!isInName && letterCount < (country ? MIN_COUNTRY_LENGTH : MIN_FIRST_LINE_LENGTH)) continue;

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
