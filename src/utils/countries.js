import { COUNTRY_NAMES } from '../locales/index.js';

const ALIASES_BY_CODE = {
  AE: ['UAE', 'Dubai'],
  AU: ['Úc', '호주', '澳洲'],
  GB: ['UK', 'England', 'Britain'],
  IT: ['Ý'],
  KR: ['한국'],
  TR: ['Turkey', '터키'],
  US: ['USA', 'America', 'Mỹ'],
};

/** Returns the country's name in all five languages, with its common short forms. */
export function getCountrySearchTerms(countryCode) {
  const names = Object.values(COUNTRY_NAMES).map((namesByCode) => namesByCode[countryCode]);
  return [...names, ...(ALIASES_BY_CODE[countryCode] ?? [])];
}
