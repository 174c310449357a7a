import { clearAccountStorage, openAccountStorage } from './account-storage.js';
import { createApi } from './api.js';
import { createIdempotentPost } from './idempotency.js';
import { createOutbox } from './outbox.js';
import { deleteAccountPhotos, deletePhotoFile, getPersistedPhotoUri } from './photo-files.js';

const TOKEN_KEY = 'token';
const USER_KEY = 'user';

async function wipeDevice(services) {
  await clearAccountStorage(services);
  await deleteAccountPhotos();
}

/** Builds everything that belongs to one signed-in account; `end` disposes of all of it. */
function createSession({ services, getLanguage, onSessionEnded }, { storage, token }) {
  let hasEnded = false;
  const api = createApi({
    ...services,
    token,
    getLanguage,
    onSessionEnded: (error) => !hasEnded && onSessionEnded(session, error),
  });
  const socket = services.createSocket(token);
  const outbox = createOutbox({
    storage,
    socket,
    uploadPhoto: async (photo) => {
      const { url } = await api.uploadPhoto('/uploads', getPersistedPhotoUri(photo));
      return url;
    },
    deletePhoto: (photo) => deletePhotoFile(getPersistedPhotoUri(photo)),
  });

  const session = {
    token,
    api,
    postOnce: createIdempotentPost({ api, storage }),
    storage,
    socket,
    outbox,
    getUser: () => storage.getItem(USER_KEY),
    saveUser: (user) => storage.setItem(USER_KEY, user),
    async end() {
      hasEnded = true;
      storage.close();
      outbox.close();
      socket.disconnect();
      await wipeDevice(services);
    },
  };
  return session;
}

export async function startSession(options, { token, user }) {
  const storage = await openAccountStorage(options.services);
  await storage.setSecret(TOKEN_KEY, token);
  await storage.setItem(USER_KEY, user);
  return createSession(options, { storage, token });
}

/** Returns the stored session, or null when nobody is signed in. */
export async function restoreSession(options) {
  const storage = await openAccountStorage(options.services);
  const token = await storage.getSecret(TOKEN_KEY);
  if (token && storage.getItem(USER_KEY)) return createSession(options, { storage, token });

  // The iOS keychain survives a reinstall while app storage does not.
  await wipeDevice(options.services);
  return null;
}
