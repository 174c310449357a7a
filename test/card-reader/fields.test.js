import assert from 'node:assert/strict';
import { test } from 'node:test';

import { containsCardTitle, containsVisaCode } from '../../server/card-reader/fields/card-kind.js';
import { matchCountry } from '../../server/card-reader/fields/country.js';
import {
  discountWeakU,
  hasUnreadGlyph,
  restoreDroppedStems,
  restoreTrailingHyphen,
} from '../../server/card-reader/fields/dropped-letters.js';
import { joinNameLines } from '../../server/card-reader/fields/name.js';
import { findNumberPatterns } from '../../server/card-reader/fields/number-pattern.js';
import { getSpaceProbabilities } from '../../server/card-reader/fields/word-spaces.js';
import { createPyramid } from '../../server/card-reader/image/sampling.js';
import { MIN_CONFIDENCE } from '../../server/card-reader/ocr/consensus.js';
import { joinSymbols } from '../../server/card-reader/ocr/decode-text.js';
import { STRIP_HEIGHT, TEXT_BOTTOM, TEXT_TOP } from '../../server/card-reader/ocr/glyphs.js';

/** A line strip with one solid bar for each `[left, right]` pair. */
function createStrip(bars) {
  const glyphs = bars.map(([left, right]) => ({ left, right }));
  const span = { left: glyphs[0].left, right: glyphs.at(-1).right };
  const width = span.right + 200;
  const pixels = new Float32Array(width * STRIP_HEIGHT);
  for (let y = TEXT_TOP; y < TEXT_BOTTOM; y++) {
    for (const { left, right } of glyphs) pixels.fill(1, y * width + left, y * width + right);
  }
  return { ink: { pixels, width, height: STRIP_HEIGHT }, glyphs, span };
}

function drawStroke({ pixels, width }, { left, right, top, bottom }, value) {
  for (let y = top; y < bottom; y++) pixels.fill(value, y * width + left, y * width + right);
}

function createCharacters(text, positions) {
  return positions.map((x, index) => ({
    symbol: text[index],
    x,
    probability: 1,
    spaceProbability: 0.02,
  }));
}

/** A photo of two groups of digit-sized bars. */
function createBarPhoto(firstCount, secondCount, { hasHyphen = true } = {}) {
  const lefts = Array.from(
    { length: firstCount + secondCount },
    (_, index) => 22 * index + (index < firstCount ? 40 : 56),
  );
  const { ink } = createStrip(lefts.map((left) => [left, left + 14]));
  for (let y = TEXT_TOP + 14; hasHyphen && y < TEXT_TOP + 18; y++) {
    const hyphenEnd = y * ink.width + lefts[firstCount] - 6;
    ink.pixels.fill(1, hyphenEnd - 12, hyphenEnd);
  }
  return createPyramid({ ...ink, pixels: ink.pixels.map((value) => 220 - 200 * value) });
}

const PRINTED_COUNTRIES = {
  'CHINA P. R.': 'CN',
  'CHINA(TAIWAN)': 'TW',
  'CHINA P. R.(HONG KONG)': 'HK',
  'KYRGYZ REPUBLIC': 'KG',
  'GERMANY F.R': 'DE',
  'EAST-TIMOR': 'TL',
  RUSSIA: 'RU',
  TURKIYE: 'TR',
  LAOS: 'LA',
  CZECH: 'CZ',
  SLOVAK: 'SK',
  'U.A.E': 'AE',
  'CONGO D R': 'CD',
  CONGO: 'CG',
  NIGER: 'NE',
};
for (const [spelling, expectedCode] of Object.entries(PRINTED_COUNTRIES)) {
  test(`${spelling} is ${expectedCode}`, () => {
    assert.deepEqual(matchCountry(spelling), { code: expectedCode, errorRate: 0 });
  });
}

test('a long country name matches despite one misread letter', () => {
  assert.equal(matchCountry('UZBEKLSTAN').code, 'UZ');
});

test('a misreading between two countries matches neither', () => {
  assert.equal(matchCountry('IBELAND'), null);
});

test('the issuing country is not a nationality', () => {
  assert.equal(matchCountry('REPUBLIC OF KOREA'), null);
});

test('name lines are joined by a space, except at a hyphen', () => {
  assert.equal(joinNameLines(['NGUYEN THI', 'MAI']), 'NGUYEN THI MAI');
  assert.equal(joinNameLines(['MARTIN JEAN-', 'LOUIS']), 'MARTIN JEAN-LOUIS');
});

test('visa codes are told from other short codes', () => {
  const visaCodes = ['(D-2)', '(D-10)', 'E-7-4)', 'H-2'];
  assert.deepEqual(
    [...visaCodes, '(X-2)', 'ROOMB-204', '(E-2026)'].filter(containsVisaCode),
    visaCodes,
  );
});

test('the titles of the card kinds are told from those of other cards', () => {
  const titles = ['RESIDENCECARD', 'ALENREGISTRATIONCARD', 'PERMANENTRESIDENTCARD'];
  assert.deepEqual(
    [...titles, 'STUDENTREGISTRATIONCARD', 'MEMBERCARD'].filter(containsCardTitle),
    titles,
  );
});

test('a wide gap is a space even in a three-letter name', () => {
  const strip = createStrip([
    [20, 40],
    [44, 64],
    [80, 100],
  ]);
  const probabilities = getSpaceProbabilities(strip, createCharacters('LEA', [30, 54, 90]));
  assert.deepEqual(probabilities.map(Math.round), [0, 1]);
});

test('a dropped I is restored from its stem', () => {
  const strip = createStrip([
    [20, 40],
    [45, 50],
    [55, 60],
  ]);
  assert.equal(joinSymbols(restoreDroppedStems(strip, createCharacters('RI', [30, 52]))), 'RII');
});

test('a glyph without a character is reported', () => {
  const strip = createStrip([
    [20, 40],
    [44, 64],
    [68, 88],
  ]);
  assert.equal(hasUnreadGlyph(strip, createCharacters('LEE', [30, 54, 78])), false);
  assert.equal(hasUnreadGlyph(strip, createCharacters('LE', [30, 54])), true);
});

test('the groups of six and seven digits give the reading direction', () => {
  const getDirection = (photo) => Math.round(Math.cos(findNumberPatterns(photo, 0, 0.5)[0].angle));
  assert.equal(getDirection(createBarPhoto(6, 7)), 1);
  assert.equal(getDirection(createBarPhoto(7, 6)), -1);
});

test('groups of other lengths are not a number pattern', () => {
  assert.deepEqual(findNumberPatterns(createBarPhoto(3, 8), 0, 0.5), []);
});

test('words of six and seven letters are not a number pattern', () => {
  assert.deepEqual(findNumberPatterns(createBarPhoto(6, 7, { hasHyphen: false }), 0, 0.5), []);
});

test('a dropped hyphen at the end of a line is restored from its stroke', () => {
  const strip = createStrip([[20, 40]]);
  const characters = createCharacters('A', [30]);
  assert.equal(joinSymbols(restoreTrailingHyphen(strip, characters)), 'A');

  drawStroke(strip.ink, { left: 43, right: 53, top: TEXT_TOP + 15, bottom: TEXT_TOP + 19 }, 1);
  strip.span.right = 53;
  assert.equal(joinSymbols(restoreTrailingHyphen(strip, characters)), 'A-');
});

test('the faint foot of an L is not a space', () => {
  const strip = createStrip([
    [20, 40],
    [44, 52],
    [68, 88],
  ]);
  drawStroke(strip.ink, { left: 52, right: 65, top: TEXT_BOTTOM - 3, bottom: TEXT_BOTTOM }, 0.36);
  const probabilities = getSpaceProbabilities(strip, createCharacters('ALD', [30, 48, 78]));
  assert.deepEqual(probabilities.map(Math.round), [0, 0]);
});

test('a probability that suffices for other letters does not for a U', () => {
  const characters = ['N', 'U'].map((symbol) => ({ symbol, probability: 0.94 }));
  assert.deepEqual(
    discountWeakU(characters).map(({ probability }) => probability >= MIN_CONFIDENCE),
    [true, false],
  );
});
