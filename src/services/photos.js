import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { DeviceError } from './device-error.js';
import { deletePhotoFile } from './photo-files.js';
import { PHOTO_MAX_EDGE_PIXELS } from '../../domain/photos.js';

const JPEG_QUALITY = 0.88;

/** Shrinks a temporary photo, converts it to JPEG (the server cannot read HEIC) and deletes it. */
export async function convertToUploadJpeg(sourceUri) {
  try {
    const context = ImageManipulator.manipulate(sourceUri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > PHOTO_MAX_EDGE_PIXELS) {
      context.resize(
        width > height ? { width: PHOTO_MAX_EDGE_PIXELS } : { height: PHOTO_MAX_EDGE_PIXELS },
      );
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } catch (cause) {
    throw new DeviceError('unreadablePhoto', { cause });
  } finally {
    deletePhotoFile(sourceUri);
  }
}

/** Opens the photo library. `uris` are temporary copies, and empty when the user cancels. */
export async function pickPhotos(maxCount) {
  const permission = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!permission.granted) return { isDenied: true, uris: [] };

  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  // Browsers and some Android pickers ignore selectionLimit.
  return { isDenied: false, uris: (assets ?? []).slice(0, maxCount).map((asset) => asset.uri) };
}
