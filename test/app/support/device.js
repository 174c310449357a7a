import { randomUUID } from 'node:crypto';

import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

/** The state of the simulated phone. `files` maps a URI to the photo that it holds. */
export const device = { keychain: new Map(), files: new Map(), permissions: {} };

export function resetDevice() {
  device.keychain.clear();
  device.files.clear();
  device.permissions = { camera: 'granted', photos: 'granted' };
}

async function getPermission(name) {
  const status = device.permissions[name];
  return { status, granted: status === 'granted' };
}

function createTemporaryPhoto(photo = { format: 'heic', width: 4032, height: 3024 }) {
  const uri = `file:///cache/${randomUUID()}.${photo.format}`;
  device.files.set(uri, photo);
  return { uri };
}

export const secureStoreModule = {
  getItemAsync: async (key) => device.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => device.keychain.set(key, value),
  deleteItemAsync: async (key) => device.keychain.delete(key),
};

class FileSystemEntry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return this.listUris().length > 0;
  }
  listUris() {
    return [...device.files.keys()].filter((uri) => uri.startsWith(this.uri));
  }
  create() {}
  delete() {
    this.listUris().forEach((uri) => device.files.delete(uri));
  }
  async move(directory) {
    const photo = device.files.get(this.uri);
    this.delete();
    this.uri = `${directory.uri}/${this.name}`;
    device.files.set(this.uri, photo);
  }
}

export const fileSystemModule = {
  File: FileSystemEntry,
  Directory: FileSystemEntry,
  Paths: { document: 'file:///documents' },
};

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => createTemporaryPhoto() }));
  const reportReady = useEffectEvent(onCameraReady);
  useEffect(() => void reportReady(), []);
  return null;
}

export const cameraModule = {
  CameraView,
  Camera: {
    getCameraPermissionsAsync: () => getPermission('camera'),
    requestCameraPermissionsAsync: () => getPermission('camera'),
  },
};

export const imagePickerModule = {
  requestMediaLibraryPermissionsAsync: () => getPermission('photos'),
  launchImageLibraryAsync: async () => ({ assets: [createTemporaryPhoto()] }),
};

function createManipulationContext(uri) {
  const { width, height } = device.files.get(uri);
  let size = { width, height };
  return {
    resize(target) {
      size = { width: target.width, height: (height * target.width) / width };
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }) => createTemporaryPhoto({ ...size, format }),
    }),
  };
}

export const imageManipulatorModule = {
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: createManipulationContext },
};
