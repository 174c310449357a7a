import { confirmReading } from '../ocr/consensus.js';
import { NAME_ALPHABET, decodeCharacters, decodeText, joinSymbols } from '../ocr/decode-text.js';
import { getTextBox } from '../ocr/line-strip.js';
import { getMean } from '../statistics.js';
import { matchCountry } from './country.js';

function parseCountry(steps) {
  const characters = decodeCharacters(steps, NAME_ALPHABET);
  const match = matchCountry(joinSymbols(characters));
  if (!match) return { text: null, confidence: 0 };
  // The list of spellings corrects a weak letter, so the mean counts and not the minimum.
  const meanProbability = getMean(characters.map(({ probability }) => probability));
  return { text: match.code, confidence: Math.sqrt(meanProbability) * (1 - match.errorRate / 2) };
}

export function spellsCountry(steps) {
  return matchCountry(decodeText(steps, NAME_ALPHABET))?.errorRate === 0;
}

/** The country that a row spells, with its ISO code as `text`, or null. */
export async function readCountry(models, { strip, steps }) {
  const firstReading = parseCountry(steps);
  if (!firstReading.text) return null;
  const reading = await confirmReading(models, strip, firstReading, parseCountry);
  return { ...reading, box: getTextBox(strip) };
}
