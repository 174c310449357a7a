import { distance as getEditDistance } from 'fastest-levenshtein';
import isoCountries from 'i18n-iso-countries';

import { COUNTRY_CODES } from '../../../domain/countries.js';

// Spellings of the immigration service, and variants of them, that neither ISO nor CLDR lists.
const PRINTED_NAMES = {
  BA: ['BOSNIA-HERCEGOVINA'],
  CD: ['CONGO D R', 'D R CONGO'],
  CN: ['CHINA P. R.', 'P. R. CHINA', 'KOREAN-CHINESE', 'CHINA P. R.(KOREAN)', 'CHINA(KOREAN)'],
  CV: ['CABO VERDE'],
  CZ: ['CZECH'],
  DE: ['GERMANY F.R'],
  DO: ['DOMINICAN REP.'],
  FM: ['MICRONESIA'],
  HK: ['CHINA P. R.(HONG KONG)', 'CHINA(HONG KONG)'],
  KG: ['KYRGYZ REPUBLIC', 'KYRGYZ'],
  LA: ['LAO P.D.R'],
  MK: ['MACEDONIA'],
  MM: ['MYANMAR'],
  MO: ['CHINA P. R.(MACAO)', 'CHINA(MACAO)', 'MACAU'],
  RU: ['RUSSIA(KOREAN)', 'RUSSIAN FED.'],
  SK: ['SLOVAK', 'SLOVAK REPUBLIC'],
  SZ: ['SWAZILAND'],
  TL: ['EAST-TIMOR'],
  TR: ['TURKEY'],
  TW: ['CHINA(TAIWAN)'],
  ZA: ['REPUBLIC OF SOUTH AFRICA'],
};
const LETTERS_PER_ALLOWED_ERROR = 6;

function extractLetters(text) {
  return text
    .normalize('NFD')
    .toUpperCase()
    .replace(/[^A-Z]/g, '');
}

const regionNames = new Intl.DisplayNames('en', { type: 'region' });
// "Republic of Korea" on a card names the issuer, never the holder's country.
const SPELLINGS = COUNTRY_CODES.filter((code) => code !== 'KR').flatMap((code) =>
  [
    regionNames.of(code),
    ...(isoCountries.getName(code, 'en', { select: 'all' }) ?? []),
    ...(PRINTED_NAMES[code] ?? []),
  ]
    .map((name) => ({ code, letters: extractLetters(name) }))
    .filter(({ letters }) => letters.length > 2 && !(code === 'CD' && letters === 'CONGO')),
);

/**
 * The country that `text` spells, or null. A misread letter is tolerated only when no other country
 * is nearly as close.
 *
 * @returns {{ code: string, errorRate: number } | null}
 */
export function matchCountry(text) {
  const letters = extractLetters(text);
  const [best, ...others] = SPELLINGS.map((spelling) => ({
    code: spelling.code,
    length: spelling.letters.length,
    errorCount: getEditDistance(spelling.letters, letters),
  })).sort((first, second) => first.errorCount - second.errorCount);

  if (best.errorCount > best.length / LETTERS_PER_ALLOWED_ERROR) return null;
  const nextCountry = others.find(({ code }) => code !== best.code);
  if (best.errorCount > 0 && nextCountry.errorCount <= best.errorCount + 1) return null;
  return { code: best.code, errorRate: best.errorCount / best.length };
}
