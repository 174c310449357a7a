import { getBirthDateFromCardNumber } from '../../../domain/identity.js';
import { confirmReading } from '../ocr/consensus.js';
import {
  NUMBER_ALPHABET,
  decodeCharacters,
  getLowestProbability,
  joinSymbols,
} from '../ocr/decode-text.js';
import { createLineStrip, getSpanBox } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const NUMBER_PATTERN = /(\d{6})-(\d{7})|^(\d{6})(\d{7})$/;
const SEARCH_SCALE = { scaleX: 0.7 };
const CONFIRMATION_SCALES = [
  { scaleX: 1, scaleY: 1 },
  { scaleX: 0.85, scaleY: 1.25 },
];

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

/**
 * Reads `box` as a registration number. `text` is null unless it is a foreigner's number;
 * `digitCount` then tells a fragment of a number from other text.
 */
export async function readCardNumber({ models, photo }, box) {
  const strip = createLineStrip(photo, box);
  const readAtScale = async (scale) => parseNumber(await recognizeText(models, strip, scale));
  const firstReading = await readAtScale(SEARCH_SCALE);
  const { text, confidence, digitCount, span } =
    firstReading.digitCount >= 11
      ? await confirmReading(firstReading, CONFIRMATION_SCALES, readAtScale)
      : firstReading;
  const birthDate = text && getBirthDateFromCardNumber(text);
  return {
    text: birthDate ? text : null,
    birthDate,
    confidence,
    digitCount,
    box: getSpanBox(strip, span ?? strip.span),
  };
}
