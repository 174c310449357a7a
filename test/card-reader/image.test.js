import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';
import sharp from 'sharp';

import { findComponents } from '../../server/card-reader/image/components.js';
import { decodePhoto } from '../../server/card-reader/image/decode-photo.js';
import { isNearPhotoEdge } from '../../server/card-reader/image/defects.js';
import { toLocalPoint, toPhotoPoint } from '../../server/card-reader/image/geometry.js';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } });
}

const ENCODERS = {
  JPEG: (image) => image.jpeg(),
  'CMYK JPEG': (image) => image.toColourspace('cmyk').jpeg(),
  '16-bit grayscale PNG': (image) => image.toColourspace('grey16').png(),
  'transparent WebP': (image) => image.ensureAlpha(0).webp(),
};
for (const [format, encodeImage] of Object.entries(ENCODERS)) {
  test(`decodes a ${format} to one byte per pixel`, async () => {
    const photo = await decodePhoto(await encodeImage(createImage(40, 20)).toBuffer());
    assert.equal(photo.levels[0].pixels.length, 800);
    assert.ok(photo.levels[0].pixels.every((value) => value > 245));
  });
}

test('applies the EXIF orientation', async () => {
  const { width, height } = await decodePhoto(
    await createImage(40, 20).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );
  assert.deepEqual([width, height], [20, 40]);
});

test('rejects an SVG', async () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="40" height="20"/>';
  await assert.rejects(decodePhoto(Buffer.from(svg)), { code: 'invalid_image' });
});

test('rejects an empty buffer', async () => {
  await assert.rejects(decodePhoto(Buffer.alloc(0)), { code: 'invalid_image' });
});

test('rejects a truncated JPEG', async () => {
  const jpeg = await createImage(800, 600).jpeg().toBuffer();
  await assert.rejects(decodePhoto(jpeg.subarray(0, jpeg.length / 2)), { code: 'invalid_image' });
});

test('rejects more than 50 megapixels', async () => {
  const jpeg = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();
  await assert.rejects(decodePhoto(jpeg), { code: 'too_many_pixels' });
});

test('toLocalPoint inverts toPhotoPoint', () => {
  const createRange = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const coordinate = createRange(4000);
  const boxes = fc.record({
    x: coordinate,
    y: coordinate,
    angle: createRange(7),
    shear: createRange(0.4),
  });
  const property = fc.property(boxes, coordinate, coordinate, (box, x, y) => {
    const point = toLocalPoint(box, toPhotoPoint(box, x, y));
    return Math.hypot(point.x - x, point.y - y) < 1e-6;
  });
  fc.assert(property, { seed: 1 });
});

test('components do not wrap around the edge of the mask', () => {
  const mask = Uint8Array.from('0011' + '1001' + '1000');
  assert.deepEqual(findComponents(mask, 4, 1), [
    [2, 3, 7],
    [4, 8],
  ]);
});

test('the margin to the edge of the photo is measured in line heights', () => {
  const photo = { width: 1000, height: 600 };
  const line = { x: 880, y: 300, width: 200, height: 20, angle: 0 };
  assert.equal(isNearPhotoEdge(photo, line, 0.9), false);
  assert.equal(isNearPhotoEdge(photo, line, 1.1), true);
});
