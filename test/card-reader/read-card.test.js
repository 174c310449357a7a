import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import sharp from 'sharp';

import { CONDITIONS } from '../../bench/cards/generator/conditions.js';
import { LAYOUTS } from '../../bench/cards/generator/draw-card.js';
import { OTHER_DOCUMENTS } from '../../bench/cards/generator/draw-other-document.js';
import { generatePhoto } from '../../bench/cards/generator/index.js';
import { createRandom } from '../../bench/cards/generator/random.js';
import { createSheet } from '../../bench/cards/generator/sheet.js';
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

// Each seed draws a photo with the difficulty that its key describes.
const DIFFICULT_PHOTOS = {
  'a small card in a large photo': { seed: '31:169', condition: 'small' },
  'a number found only under the title': { seed: '31:311', condition: 'tilt' },
  'a name of diagonal letters': { seed: '31:14', condition: 'small' },
  'the edge of a shadow after the name': { seed: '31:317', condition: 'shadow' },
  'the edge of the card after the name': { seed: '32:377', condition: 'tilt' },
  'an initial alone on the second line': { seed: '32:208', condition: 'glare' },
  'a final J that resembles a bracket': { seed: '32:34', condition: 'blur' },
  'a short name that its Hangul corrupts': { seed: '32:184', condition: 'shadow' },
  'a short name left of the number': { seed: 's143', condition: 'small' },
  'glare that leaves a trace of the last word': { seed: '31:372', condition: 'severe-glare' },
  'glare that leaves two letters of the name': { seed: 'g177', condition: 'severe-glare' },
};
for (const [description, options] of Object.entries(DIFFICULT_PHOTOS)) {
  test(`gives the expected fields for ${description}`, async () => {
    const { result, truth } = await readGeneratedPhoto(options);
    assert.deepEqual(getFields(result), getFields(truth));
  });
}

/** A scan with no background, whose labels end `labelGap` before their values. */
function drawFlatScan({ printedName, labelGap }) {
  const sheet = createSheet(createRandom('flat-scan'));
  const rows = [
    ['외국인등록번호', '950223-5668648'],
    ['성명', printedName],
    ['국가 / 지역', 'NEPAL'],
    ['체류자격', '유학(D-2)'],
  ];
  rows.forEach(([label, value], index) => {
    const baseline = 160 + 48 * index;
    const labelLeft = 300 - labelGap - sheet.measureText(label, { size: 22 });
    sheet.drawText(label, labelLeft, baseline - 2, { size: 22 });
    sheet.drawText(value, 300, baseline, { size: 30 });
  });
  sheet.drawText('SPECIMEN', 40, 510, { size: 24 });
  return sheet.canvas.encode('png');
}

test('reads values that nearly touch their labels', async () => {
  const scan = await drawFlatScan({ printedName: 'GURUNG MAYA', labelGap: 5 });
  const { fullName, nationality } = await reader.readCard(scan);
  assert.deepEqual([fullName, nationality], ['GURUNG MAYA', 'NP']);
});

test('reads a name that is followed by Hangul without brackets', async () => {
  const scan = await drawFlatScan({ printedName: 'LEE DANIEL SUNG 이성', labelGap: 40 });
  assert.equal((await reader.readCard(scan)).fullName, 'LEE DANIEL SUNG');
});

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
