import { containsCardTitle } from './card-kind.js';
import { getBirthDateFromCardNumber } from '../../../domain/identity.js';
import { confirmReading } from '../ocr/consensus.js';
import {
  NAME_ALPHABET,
  NUMBER_ALPHABET,
  decodeCharacters,
  decodeText,
  getLowestProbability,
  joinSymbols,
} from '../ocr/decode-text.js';
import { createLineStrip, getTextBox } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const NUMBER_PATTERN = /(\d{6})-(\d{7})|^(\d{6})(\d{7})$/;
const FRAGMENT_PATTERN = /\d{4}-[5-8]\d{0,5}$|^\d{0,5}-[5-8]\d{6}/;
const MIN_DIGIT_COUNT = 10;
const NUMBER_LENGTH = '000000-0000000'.length;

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
  const strip = { ...createLineStrip(photo, box), minLetterCount: NUMBER_LENGTH };
  const steps = await recognizeText(models, strip);
  const firstReading = parseNumber(steps);
  const { text, confidence, span } =
    firstReading.digitCount >= MIN_DIGIT_COUNT
      ? await confirmReading(models, strip, firstReading, parseNumber)
      : firstReading;
  const birthDate = text && getBirthDateFromCardNumber(text);
  return {
    text: birthDate ? text : null,
    birthDate,
    confidence,
    isFragment: Boolean(birthDate) || FRAGMENT_PATTERN.test(decodeText(steps, NUMBER_ALPHABET)),
    isTitle: containsCardTitle(decodeText(steps, NAME_ALPHABET)),
    box: getTextBox(strip, span),
  };
}
