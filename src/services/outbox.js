import { ApiError } from './api-error.js';

const STORAGE_KEY = 'outbox';
const MAX_BACKOFF_FACTOR = 32;

/** Emits one message and resolves with its sequence number once the server acknowledges it. */
function emitMessage(socket, message, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(handleInterruption, timeoutMs);

    function settle({ seq, error }) {
      clearTimeout(timer);
      socket.off('message:ack', handleAck);
      socket.off('disconnect', handleInterruption);
      if (error) reject(new ApiError(error));
      else resolve(seq);
    }
    function handleAck(ack) {
      if (ack.clientId === message.clientId) settle(ack);
    }
    function handleInterruption() {
      settle({ error: { code: 'network', message: `No ack for clientId ${message.clientId}` } });
    }

    socket.on('message:ack', handleAck);
    socket.on('disconnect', handleInterruption);
    socket.emit('message', message);
  });
}

/**
 * The persistent queue of unsent chat messages. It sends one at a time, which keeps them in
 * order, and repeats a message with the same clientId until the server accepts or refuses it.
 * An entry is { clientId, channelId, createdAt, text?, photo?, imageUrl?, errorMessage? }.
 */
export function createOutbox({
  storage,
  socket,
  uploadPhoto,
  deletePhoto,
  ackTimeoutMs = 5000,
  retryDelayMs = 1000,
}) {
  const listeners = new Set();
  let entries = storage.getItem(STORAGE_KEY) ?? [];
  let isFlushing = false;
  let isClosed = false;
  let backoffFactor = 1;
  let retryTimer;

  function saveEntries(nextEntries, deliveredMessage) {
    entries = nextEntries;
    listeners.forEach((listener) => listener(deliveredMessage));
    return storage.setItem(STORAGE_KEY, entries);
  }

  function updateEntry({ clientId }, changes) {
    return saveEntries(
      entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
    );
  }

  async function removeEntry({ clientId, photo }, deliveredMessage) {
    const remainingEntries = entries.filter((entry) => entry.clientId !== clientId);
    await saveEntries(remainingEntries, deliveredMessage);
    if (photo) deletePhoto(photo);
  }

  async function deliverEntry(entry) {
    const { channelId, clientId, text, photo, createdAt } = entry;
    let { imageUrl } = entry;
    if (photo && !imageUrl) {
      imageUrl = await uploadPhoto(photo);
      const wasDiscarded = !entries.includes(entry);
      if (wasDiscarded) return;
      await updateEntry(entry, { imageUrl });
    }
    const message = { channelId, clientId, text, imageUrl };
    const seq = await emitMessage(socket, message, ackTimeoutMs);
    await removeEntry(entry, { ...message, seq, createdAt });
  }

  async function flush() {
    const entry = entries.find(({ errorMessage }) => !errorMessage);
    if (!entry || isFlushing || isClosed || !socket.connected) return;

    isFlushing = true;
    clearTimeout(retryTimer);
    let delayMs = 0;
    try {
      await deliverEntry(entry);
      backoffFactor = 1;
    } catch (error) {
      if (error.isTransient) {
        delayMs = retryDelayMs * backoffFactor;
        backoffFactor = Math.min(backoffFactor * 2, MAX_BACKOFF_FACTOR);
      } else {
        await updateEntry(entry, { errorMessage: error.message });
      }
    } finally {
      isFlushing = false;
      retryTimer = setTimeout(flush, delayMs);
    }
  }

  socket.on('connect', flush);

  return {
    getEntries: () => entries,
    /** `listener` runs on every change, with the message when the change is its delivery. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    enqueue: (entry) => saveEntries([...entries, entry]).finally(() => void flush()),
    retry: (entry) => updateEntry(entry, { errorMessage: null }).finally(() => void flush()),
    discard: (entry) => removeEntry(entry),
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      socket.off('connect', flush);
    },
  };
}
