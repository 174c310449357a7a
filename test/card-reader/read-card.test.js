import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import sharp from 'sharp';

import { CONDITIONS } from '../../bench/cards/generator/conditions.js';
import { LAYOUTS } from '../../bench/cards/generator/draw-card.js';
import { OTHER_DOCUMENTS } from '../../bench/cards/generator/draw-other-document.js';
import { generatePhoto } from '../../bench/cards/generator/index.js';
import { createCardReader } from '../../server/card-reader/index.js';

const reader = await createCardReader({ logger: console, workerCount: 1, timeoutMs: 60_000 });
const readFixture = (name) => readFile(new URL(`../fixtures/cards/${name}`, import.meta.url));
const fixtures = JSON.parse(await readFixture('truth.json'));

test.after(reader.close);

function getFields({ fullName, idNumber, nationality, birthDate }) {
  return { fullName, idNumber, nationality, birthDate };
}

async function readGeneratedPhoto(options) {
  const { photoBuffer, truth } = await generatePhoto({
    split: 'tuning',
    condition: 'full-frame',
    ...options,
  });
  return { result: await reader.readCard(photoBuffer), truth };
}

for (const truth of fixtures) {
  test(`gives the expected fields and hint for ${truth.file}`, async () => {
    const result = await reader.readCard(await readFixture(truth.file));
    assert.deepEqual(getFields(result), getFields(truth));
    assert.equal(result.hint, truth.hint);
  });
}

for (const layoutName of Object.keys(LAYOUTS)) {
  test(`reads the ${layoutName} layout`, async () => {
    const person = { fullName: 'TRAN THI NGOC HUYEN' };
    const { result, truth } = await readGeneratedPhoto({ seed: layoutName, layoutName, person });
    assert.deepEqual(getFields(result), getFields(truth));
  });
}

const NAME_CASES = {
  'has one word': { fullName: 'SUTRISNO' },
  'is very short': { fullName: 'LI NA' },
  'is rich in I': { fullName: 'ILIN IURII ILICH' },
  'breaks after a hyphen': { fullName: 'FEATHERSTONEHAUGH-CHOLMONDELEYWORTH ANN' },
  'has a country as its second line': { fullName: 'WOLFESCHLEGELSTEINHAUSEN GEORGIA' },
  'is followed by Hangul': { fullName: 'JIN MEILI', hangulName: '김미려' },
};
for (const [description, name] of Object.entries(NAME_CASES)) {
  test(`reads a name that ${description}`, async () => {
    const person = { hangulName: null, ...name };
    const { result, truth } = await readGeneratedPhoto({
      seed: description,
      layoutName: 'bilingual-portrait-right',
      person,
    });
    assert.deepEqual(getFields(result), getFields(truth));
  });
}

for (const layoutName of Object.keys(OTHER_DOCUMENTS)) {
  test(`fills nothing from a ${layoutName}`, async () => {
    const { result, truth } = await readGeneratedPhoto({
      seed: layoutName,
      condition: 'not-a-card',
      layoutName,
    });
    assert.deepEqual(getFields(result), getFields(truth));
  });
}

for (const condition of ['severe-blur', 'severe-glare', 'cut-off']) {
  test(`fills nothing and hints ${CONDITIONS[condition].hint} under ${condition}`, async () => {
    const person = { fullName: 'NGUYEN THI THANH HUONG' };
    const { result, truth } = await readGeneratedPhoto({ seed: condition, condition, person });
    assert.deepEqual(getFields(result), getFields(truth));
    assert.equal(result.hint, truth.hint);
  });
}

for (const [width, height] of [
  [1, 1],
  [3, 4000],
  [9000, 2],
  [640, 480],
]) {
  test(`finds no card in a blank ${width} × ${height} image`, async () => {
    const image = sharp({ create: { width, height, channels: 3, background: 'gray' } });
    const { hint } = await reader.readCard(await image.png().toBuffer());
    assert.equal(hint, 'no_card');
  });
}
