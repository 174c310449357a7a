import { randomUUID } from 'expo-crypto';

import { HOUR_MS } from '../../domain/dates.js';

const STORAGE_KEY = 'idempotency-keys';

// After this long, an identical request is taken as a new purchase or post, not as a retry.
const RETRY_WINDOW_MS = HOUR_MS;

/**
 * Returns a POST function that reuses a request's Idempotency-Key while its outcome is unknown,
 * also after a restart. A request is identified by `requestId`, by default its path and body.
 */
export function createIdempotentPost({ api, storage }) {
  function readAttempts() {
    const attempts = storage.getItem(STORAGE_KEY) ?? [];
    return attempts.filter(({ startedAt }) => Date.now() - startedAt < RETRY_WINDOW_MS);
  }

  async function beginAttempt(requestId) {
    const earlierAttempt = readAttempts().find((attempt) => attempt.requestId === requestId);
    if (earlierAttempt) return earlierAttempt.key;
    const key = randomUUID();
    await storage.setItem(STORAGE_KEY, [
      ...readAttempts(),
      { requestId, key, startedAt: Date.now() },
    ]);
    return key;
  }

  function endAttempt(key) {
    return storage.setItem(
      STORAGE_KEY,
      readAttempts().filter((attempt) => attempt.key !== key),
    );
  }

  return async function postOnce(path, body, requestId = JSON.stringify([path, body])) {
    const key = await beginAttempt(requestId);
    try {
      const record = await api.post(path, body, { headers: { 'Idempotency-Key': key } });
      await endAttempt(key);
      return record;
    } catch (error) {
      if (!error.isTransient) await endAttempt(key);
      // The body changed since an attempt with this requestId reached the server.
      if (error.code === 'idempotency_conflict') return postOnce(path, body, requestId);
      throw error;
    }
  };
}
