import sharp from 'sharp';

import { PHOTO_MAX_PIXELS } from '../../../domain/photos.js';
import { CardReaderError } from '../errors.js';
import { createPyramid } from './sampling.js';

const MAX_SIDE_LENGTH = 4096;

// The operation cache would keep a photo in memory after its scan.
sharp.cache(false);
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** Decodes a photo to an upright grayscale pyramid. */
export async function decodePhoto(photoBuffer) {
  try {
    const { width, height } = await sharp(photoBuffer, { limitInputPixels: false }).metadata();
    if (width * height > PHOTO_MAX_PIXELS) throw new CardReaderError('too_many_pixels');

    const { data, info } = await sharp(photoBuffer, { autoOrient: true, failOn: 'error' })
      .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .toColourspace('srgb')
      .extractChannel('green')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return createPyramid({ pixels: data, width: info.width, height: info.height });
  } catch (error) {
    if (error instanceof CardReaderError) throw error;
    throw new CardReaderError('invalid_image');
  }
}
