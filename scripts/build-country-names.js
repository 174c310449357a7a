import { writeFile } from 'node:fs/promises';

import { COUNTRY_CODES } from '../domain/countries.js';
import { LANGUAGES } from '../domain/languages.js';

// The long CLDR names of these regions carry an administrative suffix that overflows a tile.
const SHORT_NAME_CODES = ['HK', 'MO'];

function getCountryName(code, language) {
  const style = SHORT_NAME_CODES.includes(code) ? 'short' : 'long';
  return new Intl.DisplayNames(language, { type: 'region', style }).of(code);
}

// Hermes has no Intl.DisplayNames, so the app ships Node's CLDR names as data.
for (const language of LANGUAGES) {
  const entries = COUNTRY_CODES.map((code) => [code, getCountryName(code, language)]);
  const json = JSON.stringify(Object.fromEntries(entries), null, 2);
  await writeFile(`src/locales/countries/${language}.js`, `export default ${json};\n`);
}
