import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { PROPERTY_OPTIONS } from './violations.js';
import { selectLanguage } from '../../domain/languages.js';
import {
  compactCode,
  foldWidth,
  matchesSearch,
  normalizeText,
  parseInteger,
} from '../../domain/text.js';

test('normalized text is well-formed NFC without NUL, and normalizes to itself', () => {
  const unit = fc.integer({ min: 0, max: 0xffff }).map((code) => String.fromCharCode(code));
  const property = fc.property(fc.string({ unit }), (text) => {
    const normalized = normalizeText(text);
    assert.ok(normalized.isWellFormed() && !normalized.includes('\0'));
    assert.equal(normalizeText(normalized.normalize('NFD')), normalized);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('free text keeps compatibility characters and line breaks', () => {
  assert.equal(normalizeText('ㅋㅋ\r\n１２㎡'), 'ㅋㅋ\n１２㎡');
});

test('text of only invisible characters is empty', () => {
  assert.equal(normalizeText(' \u200b\u3164\n'), '');
});

test('a long run of combining marks is cut before it is normalized', () => {
  assert.equal(normalizeText(`1${'\u0301\0\u0323'.repeat(1000)}`).length, 31);
  assert.equal(foldWidth(`1${'\u0301\uff9e'.repeat(1000)}`).length, 31);
});

test('a full-width or spaced code equals the plain one', () => {
  assert.deepEqual(
    ['０４８２１７', '048 217', '048-217\u200b'].map(compactCode),
    Array(3).fill('048217'),
  );
});

for (const text of [
  '10700',
  '10,700',
  '10.700',
  '１０，７００',
  '₩10,700',
  '10700원',
  ' 10 700 won',
]) {
  test(`"${text}" parses to 10700`, () => {
    assert.equal(parseInteger(text), 10_700);
  });
}

for (const text of ['10.7', '1e4', '0x10', '1,07,00', 'ten']) {
  test(`"${text}" is not an integer`, () => {
    assert.equal(parseInteger(text), NaN);
  });
}

for (const [query, candidate] of [
  ['duc', 'Đức'],
  ['Đức'.normalize('NFD'), 'Đức'],
  ['どいつ', 'ドイツ'],
  ['MAPO GU', 'Mapo-gu'],
]) {
  test(`a search for "${query}" finds "${candidate}"`, () => {
    assert.ok(matchesSearch([candidate], query));
  });
}

for (const [tags, expected] of [
  [['zh-Hant-TW'], 'zh'],
  [['vi-KR'], 'vi'],
  [['mn-MN', 'ko-KR'], 'ko'],
  [['th-TH'], 'en'],
  [[], 'en'],
]) {
  test(`device locales [${tags}] select ${expected}`, () => {
    assert.equal(selectLanguage(tags), expected);
  });
}
