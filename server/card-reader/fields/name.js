import { removeBracketedText } from './latin-text.js';
import { getSpaceProbabilities } from './word-spaces.js';
import { confirmReading } from '../ocr/consensus.js';
import { NAME_ALPHABET, decodeCharacters, getLowestProbability } from '../ocr/decode-text.js';
import { TEXT_BOTTOM, TEXT_TOP, getInkedRowShare } from '../ocr/glyphs.js';
import { recognizeText } from '../ocr/recognize-text.js';

export const NAME_SCALE = { letterWidth: 20 };

const NAME_LINE_PATTERN = /^-?[A-Z]+([ '-][A-Z]+)*-?$/;
const CONFIRMATION_SCALES = [
  { letterWidth: 29, capHeight: 29 },
  { letterWidth: 24, capHeight: 36 },
];
const MAX_GLYPH_DISTANCE = 9;
const UNREAD_GLYPH_CONFIDENCE = 0.55;
const TOUCHING_LETTERS_CONFIDENCE = 0.85;

/** Whether a full-height glyph has no character of its own: the model tends to drop an I. */
function hasUnreadGlyph({ ink, glyphs }, characters) {
  const positions = characters.flatMap(({ symbol, x }) =>
    // In a serif font these letters fall apart at their hairlines.
    'HMNUWDO'.includes(symbol) ? [x - 3, x + 3] : [x],
  );
  const letterGlyphs = glyphs.filter(
    (glyph) => getInkedRowShare(ink, glyph, TEXT_TOP, TEXT_BOTTOM) > 0.8,
  );
  for (const { left, right } of letterGlyphs) {
    const index = positions.findIndex(
      (x) => x > left - MAX_GLYPH_DISTANCE && x < right + MAX_GLYPH_DISTANCE,
    );
    if (index < 0) return glyphs.length !== characters.length;
    positions.splice(0, index + 1);
  }
  return false;
}

/** The model's probabilities say nothing about letters that it dropped; the glyphs do. */
function getGlyphConfidence(strip, characters) {
  if (hasUnreadGlyph(strip, characters)) return UNREAD_GLYPH_CONFIDENCE;
  return strip.glyphs.length < 0.8 * characters.length ? TOUCHING_LETTERS_CONFIDENCE : 1;
}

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
  if (!NAME_LINE_PATTERN.test(text)) return { text, confidence: 0 };
  return { text, confidence: confidence * getGlyphConfidence(strip, characters) };
}

/** Reads the Latin part of a row whose `steps` were recognized at `NAME_SCALE`. */
async function readNameLine(models, { strip, steps }) {
  const latinStrip = removeBracketedText(strip, steps);
  if (latinStrip.span.right < strip.span.right) {
    // Hangul in the input corrupts the Latin letters beside it, so those are read again alone.
    const latinSteps = await recognizeText(models, latinStrip, NAME_SCALE);
    return readNameLine(models, { strip: latinStrip, steps: latinSteps });
  }
  const readAtScale = async (scale) =>
    parseNameLine(strip, await recognizeText(models, strip, scale));
  return confirmReading(parseNameLine(strip, steps), CONFIRMATION_SCALES, readAtScale);
}

/** A line break stands for a space, except beside a hyphen. */
export function joinNameLines(lines) {
  return lines.join(' ').replace(/ ?- ?/g, '-');
}

export async function readName(models, rows) {
  const lines = [];
  for (const row of rows) lines.push(await readNameLine(models, row));
  const text = joinNameLines(lines.map((line) => line.text));
  const isComplete = /^[A-Z].*[A-Z]$/.test(text);
  return { text, confidence: isComplete ? Math.min(...lines.map((line) => line.confidence)) : 0 };
}
