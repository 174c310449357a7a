import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';

import { accountKeys } from './account.js';
import { useActionMutation, useDetailQuery, usePagedQuery } from './base.js';
import { useAccount } from '../contexts/auth.js';
import { persistPhoto } from '../services/photo-files.js';
import { convertToUploadJpeg } from '../services/photos.js';

export const chatKeys = {
  all: ['chats'],
  list: ['chats', 'list'],
  detail: (channelId) => ['chats', 'detail', channelId],
  messages: (channelId) => ['messages', channelId],
};

export function useChats() {
  return usePagedQuery({ queryKey: chatKeys.list, path: '/chats', staleTime: 0 });
}

export function useChat(channelId) {
  return useDetailQuery({
    id: channelId,
    listKey: chatKeys.list,
    queryKey: chatKeys.detail(channelId),
    path: `/chats/${encodeURIComponent(channelId)}`,
  });
}

export function useMessages(channelId) {
  return usePagedQuery({
    queryKey: chatKeys.messages(channelId),
    path: `/chats/${channelId}/messages`,
  });
}

/** Returns the channel's queued and failed messages, oldest first. */
export function useUnsentMessages(channelId) {
  const { outbox } = useAccount().session;
  const entries = useSyncExternalStore(outbox.subscribe, outbox.getEntries);
  return entries.filter((entry) => entry.channelId === channelId);
}

/** Queues { text } or { photoUri }. It succeeds offline too. */
export function useSendMessage(channelId) {
  const { outbox } = useAccount().session;
  return useActionMutation({
    async mutationFn({ text, photoUri }) {
      const photo = photoUri && (await persistPhoto(await convertToUploadJpeg(photoUri)));
      const createdAt = new Date().toISOString();
      await outbox.enqueue({ clientId: randomUUID(), channelId, createdAt, text, photo });
    },
  });
}

export function invalidateChats(queryClient) {
  queryClient.invalidateQueries({ queryKey: chatKeys.all });
  queryClient.invalidateQueries({ queryKey: accountKeys.summary });
}

/** Adds a live message to its cached thread, and refetches the thread if one may be missing. */
export async function cacheMessage(queryClient, message) {
  const queryKey = chatKeys.messages(message.channelId);
  const { data, fetchStatus } = queryClient.getQueryState(queryKey) ?? {};
  const newestSeq = data?.pages[0].items[0]?.seq ?? 0;
  if (message.seq <= newestSeq) return;

  const isNext = data !== undefined && message.seq === newestSeq + 1;
  if (isNext) {
    const [firstPage, ...olderPages] = data.pages;
    const pages = [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages];
    queryClient.setQueryData(queryKey, { ...data, pages });
  }
  // A fetch under way may have started before this message was stored.
  if (!isNext || fetchStatus === 'fetching') {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }
}
