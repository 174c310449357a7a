import {
  correctDescendingStems,
  discountWeakU,
  hasSurplusGlyph,
  hasUnreadGlyph,
  restoreDroppedStems,
  restoreTrailingHyphen,
} from './dropped-letters.js';
import { removeHangulName } from './latin-text.js';
import { getSpaceProbabilities } from './word-spaces.js';
import { MIN_CONFIDENCE, confirmReading } from '../ocr/consensus.js';
import { NAME_ALPHABET, decodeCharacters, getLowestProbability } from '../ocr/decode-text.js';
import { refitStrip } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const NAME_LINE_PATTERN = /^-?[A-Z]+([ '-][A-Z]+)*-?$/;
const UNREAD_GLYPH_CONFIDENCE = 0.55;
const SURPLUS_GLYPH_CONFIDENCE = 0.68;
const TOUCHING_LETTERS_CONFIDENCE = 0.9;

function getGlyphConfidence(strip, characters) {
  if (hasUnreadGlyph(strip, characters)) return UNREAD_GLYPH_CONFIDENCE;
  if (hasSurplusGlyph(strip, characters)) return SURPLUS_GLYPH_CONFIDENCE;
  return strip.glyphs.length < 0.8 * characters.length ? TOUCHING_LETTERS_CONFIDENCE : 1;
}

function parseNameLine(strip, steps) {
  let characters = discountWeakU(decodeCharacters(steps, NAME_ALPHABET));
  characters = correctDescendingStems(strip, characters);
  characters = restoreDroppedStems(strip, characters);
  characters = restoreTrailingHyphen(strip, characters);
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
  if (!NAME_LINE_PATTERN.test(text)) return { text, confidence: 0 };
  return { text, confidence: Math.min(confidence, getGlyphConfidence(strip, characters)) };
}

/** Reads the Latin part of a recognized row. */
async function readNameLine(models, { strip, steps }) {
  const latinStrip = removeHangulName(strip, steps);
  if (latinStrip.span.right < strip.span.right) {
    // Hangul in the input corrupts the Latin letters beside it, so those are read again alone.
    const latinSteps = await recognizeText(models, latinStrip);
    return readNameLine(models, { strip: latinStrip, steps: latinSteps });
  }
  const parseSteps = (lineSteps) => parseNameLine(strip, lineSteps);
  return confirmReading(models, strip, parseSteps(steps), parseSteps);
}

/** A line break stands for a space, except beside a hyphen. */
export function joinNameLines(lines) {
  return lines.join(' ').replace(/ ?- ?/g, '-');
}

/** A doubtful line is often badly fitted rather than illegible. */
async function readOrRefitNameLine({ models, photo }, row) {
  const reading = await readNameLine(models, row);
  if (reading.confidence >= MIN_CONFIDENCE) return reading;
  const strip = refitStrip(photo, row.strip);
  return readNameLine(models, { strip, steps: await recognizeText(models, strip) });
}

export async function readName(context, rows) {
  const lines = [];
  for (const row of rows) lines.push(await readOrRefitNameLine(context, row));
  const text = joinNameLines(lines.map((line) => line.text));
  const isComplete = /^[A-Z].*[A-Z]$/.test(text);
  return { text, confidence: isComplete ? Math.min(...lines.map((line) => line.confidence)) : 0 };
}
