import { confirmReading } from '../ocr/consensus.js';
import { NAME_ALPHABET, decodeCharacters, getLowestProbability } from '../ocr/decode-text.js';
import { getSpanBox } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';
import { findMaximum } from '../statistics.js';
import { getSpaceProbabilities } from './word-spaces.js';

const NAME_LINE_PATTERN = /^-?[A-Z]+([ '-][A-Z]+)*-?$/;
const CONFIRMATION_SCALES = [
  { scaleX: 1.3, scaleY: 1 },
  { scaleX: 1, scaleY: 1.25 },
];

function parseNameLine(strip, steps) {
  const characters = decodeCharacters(steps, NAME_ALPHABET);
  if (characters.length === 0) return { text: '', confidence: 0 };
  let text = characters[0].symbol;
  let confidence = getLowestProbability(characters);
  getSpaceProbabilities(strip, characters).forEach((probability, index) => {
    const { symbol } = characters[index + 1];
    if (/^[A-Z]{2}$/.test(characters[index].symbol + symbol)) {
      if (probability > 0.5) text += ' ';
      confidence = Math.min(confidence, Math.max(probability, 1 - probability));
    }
    text += symbol;
  });
  return { text, confidence: NAME_LINE_PATTERN.test(text) ? confidence : 0 };
}

function findLatinSpan({ strip, steps }) {
  const bracket = decodeCharacters(steps, NAME_ALPHABET).find(({ symbol }) => symbol === '(');
  if (!bracket) return strip.span;
  const glyph = findMaximum(strip.glyphs, ({ left }) => -Math.abs(left + 3 - bracket.x));
  return {
    left: strip.span.left,
    right: Math.abs(glyph.left - bracket.x) < 14 ? glyph.left - 4 : bracket.x - 6,
  };
}

export async function readNameLine(models, row) {
  const span = findLatinSpan(row);
  const readAtScale = async (scale) =>
    parseNameLine(row.strip, await recognizeText(models, row.strip, { ...scale, span }));
  const firstReading =
    span === row.strip.span
      ? parseNameLine(row.strip, row.steps)
      : await readAtScale({ scaleX: 1 });
  const reading = await confirmReading(firstReading, CONFIRMATION_SCALES, readAtScale);
  return { ...reading, box: getSpanBox(row.strip, span) };
}

/** A line break stands for a space, except beside a hyphen. */
export function joinNameLines(lines) {
  return lines.join(' ').replace(/ ?- ?/g, '-');
}
