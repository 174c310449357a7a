import { CardReaderError } from '../../card-reader/index.js';
import { AppError, createPhotoTooLargeError } from '../../errors.js';

function convertReaderError(error) {
  if (error.code === 'invalid_image') return new AppError('invalid_image');
  if (error.code === 'too_many_pixels') return createPhotoTooLargeError();
  return new AppError('unavailable', { messageKey: 'scan_unavailable', cause: error });
}

export function createCardScanner({ cardReader, rateLimits }) {
  return {
    /** Neither the photo nor the result is stored or logged. */
    async scanCard(user, photo) {
      await rateLimits.consume('scan', user.id);
      try {
        return await cardReader.readCard(photo);
      } catch (error) {
        throw error instanceof CardReaderError ? convertReaderError(error) : error;
      }
    },
  };
}
