import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { expectError, expectFieldError, getRecord, setUpServer } from './fixture.js';
import { DAY_MS } from '../../domain/dates.js';
import { PHOTO_MAX_BYTES } from '../../domain/photos.js';
import { createMember } from '../support/accounts.js';
import { buildPhotoForm, expectStatus } from '../support/client.js';
import { buildPostInput, createImage, createPost, uploadPhoto } from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const owner = await createMember(server);
const reader = await createMember(server);

const upload = (bytes) => owner.post('/uploads', buildPhotoForm(bytes));
const getMetadata = async (url) => sharp(await getRecord(owner, url)).metadata();
const submitPost = (author, photoUrls) => author.post('/posts', buildPostInput({ photoUrls }));

/** Relabels an AVIF file's brand and codec, which leaves a HEIC container. */
async function createHeicBytes() {
  const avif = (await createImage().avif().toBuffer()).toString('latin1');
  return Buffer.from(avif.replaceAll('avif', 'heic').replace('av01', 'hvc1'), 'latin1');
}

test('a sideways photo with a location is served upright and without metadata', async () => {
  const photo = await createImage(200, 100)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 22/1' } })
    .jpeg()
    .toBuffer();
  const { width, height, exif, orientation } = await getMetadata(await uploadPhoto(owner, photo));
  assert.deepEqual([width, height, exif, orientation], [100, 200, undefined, undefined]);
});

test('a large PNG becomes a smaller JPEG with a thumbnail', async () => {
  const url = await uploadPhoto(owner, await createImage(3200, 1600).png().toBuffer());
  const [full, thumbnail] = await Promise.all([url, `${url}?size=thumbnail`].map(getMetadata));
  assert.deepEqual([full.format, full.width, thumbnail.width], ['jpeg', 1600, 480]);
});

const UNUSABLE_FILES = {
  'an empty file': Buffer.alloc(0),
  'a text file': Buffer.from('not a photo'),
  'an SVG file': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  'a truncated JPEG': (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 1000),
  'a HEIC file': await createHeicBytes(),
};

for (const [description, bytes] of Object.entries(UNUSABLE_FILES)) {
  test(`${description} named photo.jpg is refused`, async () => {
    await expectError('invalid_image', upload(bytes));
  });
}

test('a file over 15 MB is too large', async () => {
  await expectError('too_large', upload(Buffer.alloc(PHOTO_MAX_BYTES + 1)));
});

test('an image over 50 megapixels is too large', async () => {
  await expectError('too_large', upload(await createImage(10_000, 5001).jpeg().toBuffer()));
});

test('a form without a photo part names the field', async () => {
  const form = new FormData();
  form.append('photo', 'file:///room.jpg');
  await expectFieldError('photo', owner.post('/uploads', form));
});

test('others can load a photo only while its post exists', async () => {
  const url = await uploadPhoto(owner);
  await expectError('not_found', reader.get(url));
  const post = await createPost(owner, { photoUrls: [url] });
  await expectStatus(200, reader.get(url));
  await owner.delete(`/posts/${post.id}`);
  await expectError('not_found', reader.get(url));
});

test('a photo removed by an edit can no longer be loaded by others', async () => {
  const [keptUrl, removedUrl] = await runInParallel(2, () => uploadPhoto(owner));
  const post = await createPost(owner, { photoUrls: [keptUrl, removedUrl] });
  await owner.patch(`/posts/${post.id}`, { photoUrls: [keptUrl] });
  await expectStatus(200, reader.get(keptUrl));
  await expectError('not_found', reader.get(removedUrl));
});

test("a post takes only its author's own uploads", async () => {
  await expectFieldError('photoUrls', submitPost(reader, [await uploadPhoto(owner)]));
});

test('a post takes at most five photos', async () => {
  const urls = await runInParallel(6, () => uploadPhoto(owner));
  await expectFieldError('photoUrls', submitPost(owner, urls));
  await expectStatus(201, submitPost(owner, urls.slice(1)));
});

test('only unused uploads are swept, after a week', async () => {
  const [usedUrl, unusedUrl] = await runInParallel(2, () => uploadPhoto(owner));
  await createPost(owner, { photoUrls: [usedUrl] });
  server.clock.advance(8 * DAY_MS);
  await server.services.uploads.deleteUnused();
  await expectStatus(200, owner.get(usedUrl));
  await expectError('not_found', owner.get(unusedUrl));
});
