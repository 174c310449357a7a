import { containsVisaCode, endsWithVisaCode } from './card-kind.js';
import { matchCountry } from './country.js';
import { MIXED_ALPHABET, NAME_ALPHABET, decodeCharacters, decodeText } from '../ocr/decode-text.js';
import { CAP_HEIGHT, createLineStrip } from '../ocr/line-strip.js';
import { recognizeText } from '../ocr/recognize-text.js';

const MAX_ROW_COUNT = 9;

function isUppercaseLatin(strip, steps) {
  const characters = decodeCharacters(steps, MIXED_ALPHABET);
  const right = characters.find(({ symbol }) => symbol === '(')?.x ?? strip.span.right;
  const capitals = characters.filter(
    ({ symbol, probability, x }) => x < right && /[A-Z]/.test(symbol) && probability > 0.6,
  );
  return capitals.length > 0 && capitals.length > (0.5 * (right - strip.span.left)) / CAP_HEIGHT;
}

export async function readRows({ models, photo }, rowBoxes) {
  const rows = [];
  for (const box of rowBoxes.slice(0, MAX_ROW_COUNT)) {
    const strip = createLineStrip(photo, box);
    if (rows.some(({ country }) => country) && (await endsWithVisaCode(models, strip)))
      return { rows, hasVisaCode: true };
    const steps = await recognizeText(models, strip, { scaleX: 0.85 });
    if (containsVisaCode(decodeText(steps, MIXED_ALPHABET)) && rows.length > 1)
      return { rows, hasVisaCode: true };
    if (!isUppercaseLatin(strip, steps)) continue;
    rows.push({ strip, steps, country: matchCountry(decodeText(steps, NAME_ALPHABET)) });
  }
  return { rows, hasVisaCode: false };
}
