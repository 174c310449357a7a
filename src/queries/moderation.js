import { useActionMutation, useApiMutation, usePagedQuery } from './base.js';
import { chatKeys } from './chats.js';
import { commentKeys } from './comments.js';
import { postKeys } from './posts.js';
import { useAccount } from '../contexts/auth.js';

const BLOCKS_KEY = ['blocks'];
const BLOCK_AFFECTED_KEYS = [BLOCKS_KEY, postKeys.lists, chatKeys.all];

// A reported or blocked post is gone, and so are its comments: refetching them would fail.
function getCommentKeys(targetType) {
  return targetType === 'comment' ? [commentKeys.all] : [];
}

export function useReport({ targetType, targetId }) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: (reason) => api.post('/reports', { targetType, targetId, reason }),
    invalidates: [postKeys.lists, ...getCommentKeys(targetType)],
  });
}

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: BLOCKS_KEY, path: '/blocks' });
}

/** `targetType` is the kind of content from which the user is blocked. */
export function useBlockUser({ userId, targetType }) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.post('/blocks', { userId }),
    invalidates: [...BLOCK_AFFECTED_KEYS, ...getCommentKeys(targetType)],
  });
}

export function useUnblockUser(userId) {
  const { api } = useAccount();
  return useActionMutation({
    mutationFn: () => api.delete(`/blocks/${userId}`),
    invalidates: BLOCK_AFFECTED_KEYS,
  });
}
