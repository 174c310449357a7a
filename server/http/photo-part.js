import { z } from 'zod';

import { PHOTO_MAX_BYTES } from '../../domain/photos.js';
import { AppError, createFieldError, createPhotoTooLargeError } from '../errors.js';

export const MULTIPART_LIMITS = {
  fileSize: PHOTO_MAX_BYTES,
  files: 1,
  fields: 10,
  fieldSize: 1024,
};

/** Describes the multipart body. The part is streamed, so `readPhotoPart` validates it. */
export const photoRequestSchema = {
  consumes: ['multipart/form-data'],
  body: z.object({ photo: z.file().optional() }).meta({ required: ['photo'] }),
};

function rejectUpload(error) {
  const isTooLarge = error.code === 'FST_REQ_FILE_TOO_LARGE';
  throw isTooLarge ? createPhotoTooLargeError() : new AppError('invalid_image');
}

/** Reads the `photo` part into memory; nothing is written to disk. */
export async function readPhotoPart(request) {
  const part = await request.file().catch(rejectUpload);
  if (part?.fieldname !== 'photo') throw createFieldError('photo', 'required');

  const photo = await part.toBuffer().catch(rejectUpload);
  // `toBuffer` does not notice a cut that falls exactly between two chunks.
  if (part.file.truncated) throw createPhotoTooLargeError();
  return photo;
}
