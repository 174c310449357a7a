import sharp from 'sharp';

import { PHOTO_MAX_EDGE_PIXELS, PHOTO_MAX_PIXELS } from '../../../domain/photos.js';
import { AppError, createPhotoTooLargeError } from '../../errors.js';

// `heif` covers AVIF. HEIC has the same container, and fails later, when it is decoded.
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];
const THUMBNAIL_MAX_EDGE_PX = 480;
const JPEG_QUALITY = 80;

function encodeJpeg(photo, maxEdgePx) {
  return sharp(photo, { failOn: 'error' })
    .autoOrient()
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function rejectImage() {
  throw new AppError('invalid_image');
}

/** Re-encodes a photo as two upright JPEGs without metadata. The bytes decide its format. */
export async function processPhoto(photo) {
  if (photo.length === 0) rejectImage();
  const metadata = await sharp(photo, { limitInputPixels: false }).metadata().catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(metadata.format)) rejectImage();
  if (metadata.width * metadata.height > PHOTO_MAX_PIXELS) throw createPhotoTooLargeError();

  const image = await encodeJpeg(photo, PHOTO_MAX_EDGE_PIXELS).catch(rejectImage);
  return { image, thumbnail: await encodeJpeg(image, THUMBNAIL_MAX_EDGE_PX) };
}
