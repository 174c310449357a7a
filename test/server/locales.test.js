import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ERROR_STATUS_BY_CODE } from '../../domain/errors.js';
import { LANGUAGES } from '../../domain/languages.js';
import { VALIDATION_MESSAGES } from '../../domain/locales/index.js';
import { SERVER_MESSAGES } from '../../server/locales/index.js';
import { flattenMessages, readSource } from '../support/messages.js';

// The calls that name a text, with the group in which each looks its key up.
const KEY_REFERENCES = [
  ['', /'((?:mail|map)\.\w+)'/g],
  ['errors.', /(?:new AppError\(|messageKey: )'(\w+)'/g],
  ['notices.', /notices\.(?:send|queueMail)\([^,]+, [^,]+, '(\w+)'/g],
  ['validation.', /(?:createRule\(|rule: |createFieldError\([^,]+, )'(\w+)'/g],
];

function getTextsByKey(language) {
  const groups = { ...SERVER_MESSAGES[language], validation: VALIDATION_MESSAGES[language] };
  return new Map(flattenMessages(groups));
}

function listPlaceholders(textsByKey) {
  return new Map([...textsByKey].map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));
}

const source = readSource('server') + readSource('domain');
const englishTexts = getTextsByKey('en');

for (const language of LANGUAGES.filter((code) => code !== 'en')) {
  test(`${language} has every key, with the same placeholders`, () => {
    assert.deepEqual(listPlaceholders(getTextsByKey(language)), listPlaceholders(englishTexts));
  });

  test(`${language} leaves no text in English`, () => {
    const copies = [...getTextsByKey(language)].filter(
      ([key, text]) => text === englishTexts.get(key),
    );
    assert.deepEqual(copies, []);
  });
}

test('every key that the code names has a text', () => {
  const keys = [
    ...KEY_REFERENCES.flatMap(([prefix, pattern]) =>
      [...source.matchAll(pattern)].map(([, key]) => prefix + key),
    ),
    ...Object.keys(ERROR_STATUS_BY_CODE).map((code) => `errors.${code}`),
    ...Object.keys(SERVER_MESSAGES.en.subjects).map((type) => `notices.${type}`),
  ];
  assert.deepEqual(
    keys.filter((key) => !englishTexts.has(key)),
    [],
  );
});

test('every text is named by the code', () => {
  const isUsed = (key) => [key, key.split('.')[1]].some((name) => source.includes(`'${name}'`));
  assert.deepEqual(
    [...englishTexts.keys()].filter((key) => !isUsed(key)),
    [],
  );
});
