import { getBirthDateFromCardNumber } from '../../../domain/identity.js';
import { toPhotoPoint } from '../image/geometry.js';
import { confirmReading } from '../ocr/consensus.js';
import {
  NUMBER_ALPHABET,
  decodeCharacters,
  getLowestProbability,
  joinSymbols,
} from '../ocr/decode-text.js';
import { createLineStrip, cropStrip, getTextBox, toStripX } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const NUMBER_PATTERN = /(\d{6})-(\d{7})|^(\d{6})(\d{7})$/;
const MIN_NUMBER_CONFIDENCE = 0.8;
const MIN_DIGIT_COUNT = 10;
// Digits have fewer strokes than letters, so their count is underestimated.
const MIN_LETTER_COUNT = 13;
// In widths of the candidate box.
const MAX_LINE_WIDTH = 2;
const CROPPED_LINE_WIDTH = 1.2;

function parseNumber(steps) {
  const characters = decodeCharacters(steps, NUMBER_ALPHABET);
  const isDigit = ({ symbol }) => symbol !== '-';
  const match = NUMBER_PATTERN.exec(joinSymbols(characters));
  if (!match) return { text: null, confidence: 0, digitCount: characters.filter(isDigit).length };

  const digits = characters.slice(match.index, match.index + match[0].length).filter(isDigit);
  const halfDigitWidth = (digits.at(-1).x - digits[0].x) / digits.length / 2;
  return {
    text: match.slice(1).filter(Boolean).join('-'),
    confidence: getLowestProbability(digits),
    digitCount: digits.length,
    span: { left: digits[0].x - halfDigitWidth, right: digits.at(-1).x + halfDigitWidth },
  };
}

/** A candidate within a much longer line is seldom the number, so the rest is not worth reading. */
function createNumberStrip(photo, box) {
  const strip = createLineStrip(photo, box);
  if (getTextBox(strip).width < MAX_LINE_WIDTH * box.width) return strip;
  const [left, right] = [-0.5, 0.5].map((side) =>
    toStripX(strip, toPhotoPoint(box, side * CROPPED_LINE_WIDTH * box.width, 0)),
  );
  return cropStrip(strip, { left, right });
}

/**
 * Reads `box` as a registration number. `birthDate` is null unless it is a foreigner's number;
 * `steps` tell what else the line says.
 */
export async function readCardNumber({ models, photo }, box) {
  const strip = { ...createNumberStrip(photo, box), minLetterCount: MIN_LETTER_COUNT };
  const steps = await recognizeText(models, strip);
  const firstReading = parseNumber(steps);
  const { text, confidence, span } =
    firstReading.digitCount >= MIN_DIGIT_COUNT
      ? await confirmReading(models, strip, firstReading, parseNumber)
      : firstReading;
  return {
    text,
    birthDate: text && getBirthDateFromCardNumber(text),
    confidence,
    isLegible: confidence >= MIN_NUMBER_CONFIDENCE,
    box: getTextBox(strip, span),
    steps,
  };
}
