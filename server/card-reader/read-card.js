import { hasCardTitle } from './fields/card-kind.js';
import { readCardNumber } from './fields/card-number.js';
import { joinNameLines, readNameLine } from './fields/name.js';
import { rankNumberCandidates } from './fields/number-candidates.js';
import { readRows } from './fields/read-rows.js';
import { findValueRows } from './fields/value-rows.js';
import { decodePhoto } from './image/decode-photo.js';
import { getBounds } from './image/geometry.js';
import { detectText } from './ocr/detect-text.js';

const MIN_CONFIDENCE = 0.8;
const EMPTY_FIELDS = { fullName: null, idNumber: null, nationality: null, birthDate: null };

async function readFields(context, number, boxes) {
  const rowBoxes = await findValueRows(context, number.box, 128);
  const { rows, hasVisaCode } = await readRows(context, rowBoxes);
  const countryIndex = rows.findLastIndex(({ country }) => country);
  if (countryIndex < 1) return null;
  if (!hasVisaCode && !(await hasCardTitle(context, number.box, boxes))) return null;
  const nameLines = [];
  for (const row of rows.slice(0, countryIndex)) {
    nameLines.push(await readNameLine(context.models, row));
  }
  return {
    fullName: joinNameLines(nameLines.map(({ text }) => text)),
    idNumber: number.text,
    nationality: rows[countryIndex].country.code,
    birthDate: number.birthDate,
    confidence: Math.min(1, ...[number, ...nameLines].map(({ confidence }) => confidence)),
  };
}

export async function readCard(models, photoBuffer) {
  const photo = await decodePhoto(photoBuffer, 1600);
  const context = { models, photo };
  for (const size of [384, 640, 960]) {
    const scale = size / Math.max(photo.width, photo.height);
    const boxes = await detectText(context, getBounds(photo), scale);
    for (const box of rankNumberCandidates(photo, boxes).slice(0, 6)) {
      const number = await readCardNumber(context, box);
      const fields = number.text && (await readFields(context, number, boxes));
      if (!fields) continue;
      if (fields.confidence >= MIN_CONFIDENCE) return { ...fields, hint: null };
      return { ...EMPTY_FIELDS, confidence: fields.confidence, hint: 'blur' };
    }
  }
  return { ...EMPTY_FIELDS, confidence: 0, hint: 'no_card' };
}
