import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { assertNoLineContains, dumpDatabase, expectError } from './fixture.js';
import { createDeployment } from './process-fixture.js';
import { PHOTO_MAX_BYTES } from '../../domain/photos.js';
import { createMember } from '../support/accounts.js';
import { buildPhotoForm, expectStatus } from '../support/client.js';
import { createImage } from '../support/records.js';

const readFixture = (name) => readFile(new URL(`../fixtures/cards/${name}`, import.meta.url));

const truth = JSON.parse(await readFixture('truth.json')).find(
  ({ file }) => file === 'specimen.jpg',
);
const specimen = await readFixture(truth.file);

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'dochak-scan-'));
const deployment = await createDeployment();
after(async () => {
  await deployment.close();
  await rm(temporaryDirectory, { recursive: true });
});

const server = await deployment.startProcess({
  environment: { TMPDIR: temporaryDirectory, LOG_LEVEL: 'debug' },
});
const member = await createMember(server);

const scan = (bytes) => member.post('/sim/scan', buildPhotoForm(bytes));
const getFields = (card) => [card.fullName, card.idNumber, card.nationality, card.birthDate];

test('a photo of a card fills the four fields', async () => {
  assert.deepEqual(getFields(await expectStatus(200, scan(specimen))), getFields(truth));
});

test('a photo of something else leaves them empty, with a hint', async () => {
  const result = await expectStatus(200, scan(await readFixture('not-a-card.jpg')));
  assert.deepEqual([...getFields(result), result.hint], [null, null, null, null, 'no_card']);
});

test('a file over 15 MB or 50 megapixels is too large', async () => {
  await expectError('too_large', scan(Buffer.alloc(PHOTO_MAX_BYTES + 1)));
  await expectError('too_large', scan(await createImage(10_000, 5001).jpeg().toBuffer()));
});

test('neither photo nor number is kept after a good and a failed scan', async () => {
  await expectStatus(200, scan(specimen));
  await expectError('invalid_image', scan(specimen.subarray(100)));

  const photoSample = specimen.subarray(3000, 3030);
  const secrets = [
    truth.idNumber.slice(-7),
    truth.fullName,
    photoSample.toString('hex'),
    photoSample.toString('base64'),
  ];
  assertNoLineContains(await dumpDatabase(deployment.db), secrets);
  assertNoLineContains(server.getOutput().split('\n'), secrets);
  assert.deepEqual(await readdir(temporaryDirectory), []);
});
