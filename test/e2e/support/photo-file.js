import { createImage } from '../../support/records.js';

/** Returns a large plain photo in the form that a file chooser takes. */
export async function createPhotoFile() {
  return {
    name: 'photo.png',
    mimeType: 'image/png',
    buffer: await createImage(2000, 1500).png().toBuffer(),
  };
}
