import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns [dotted key, text] for every message in a nested catalogue. */
export function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns [dotted key, sorted variable names] for every message. */
export function listMessageVariables(messages) {
  return flattenMessages(messages).map(([key, text]) => [
    key,
    [...new Set(text.match(/(?<=\{\{)\w+/g))].sort(),
  ]);
}

/** Returns the code and templates under `directory` as one string, without message catalogues. */
export function readSource(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((file) => /\.(?:js|eta)$/.test(file) && !file.includes('locales'))
    .map((file) => readFileSync(path.join(directory, file), 'utf8'))
    .join('\n');
}
