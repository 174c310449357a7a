import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';

// A photo is a file on a phone, and a blob or data URL in a browser.
const isWeb = Platform.OS === 'web';

function getPersistedDirectory() {
  return new Directory(Paths.document, 'outbox');
}

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

function convertBlobToDataUrl(blob) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export async function createPhotoFormData(uri) {
  const formData = new FormData();
  const part = isWeb ? await readBlob(uri) : { uri, name: 'photo.jpg', type: 'image/jpeg' };
  formData.append('photo', part);
  return formData;
}

export function deletePhotoFile(uri) {
  if (isWeb) return URL.revokeObjectURL(uri);
  const file = new File(uri);
  if (file.exists) file.delete();
}

/**
 * Moves a temporary photo to where it survives a restart, and returns a reference to it.
 * The reference is a file name because the app's directory changes with each iOS update.
 */
export async function persistPhoto(uri) {
  if (isWeb) return convertBlobToDataUrl(await readBlob(uri));
  const directory = getPersistedDirectory();
  directory.create({ idempotent: true });
  const file = new File(uri);
  await file.move(directory);
  return file.name;
}

export function getPersistedPhotoUri(reference) {
  return isWeb ? reference : new File(getPersistedDirectory(), reference).uri;
}

export async function deleteAccountPhotos() {
  if (isWeb) return;
  const directory = getPersistedDirectory();
  if (directory.exists) directory.delete();
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
