import { useQueryClient } from '@tanstack/react-query';

import { useActionMutation, useApiMutation, useDetailQuery, usePagedQuery } from './base.js';
import { useAccount } from '../contexts/auth.js';

export const postKeys = {
  lists: ['posts', 'list'],
  detail: (postId) => ['posts', 'detail', postId],
};

export function usePosts(board) {
  return usePagedQuery({ queryKey: [...postKeys.lists, board], path: '/posts', params: { board } });
}

export function useMyPosts() {
  return usePagedQuery({ queryKey: [...postKeys.lists, 'mine'], path: '/me/posts' });
}

export function usePost(postId) {
  return useDetailQuery({
    id: postId,
    listKey: postKeys.lists,
    queryKey: postKeys.detail(postId),
    path: `/posts/${encodeURIComponent(postId)}`,
  });
}

function usePostWriteOptions() {
  const queryClient = useQueryClient();
  return {
    onSuccess: (post) => queryClient.setQueryData(postKeys.detail(post.id), post),
    invalidates: [postKeys.lists],
  };
}

/** Creates a post, or changes the one with `postId`. */
export function useSavePost(postId) {
  const { api, postOnce } = useAccount().session;
  return useApiMutation({
    mutationFn: (input) =>
      postId ? api.patch(`/posts/${postId}`, input) : postOnce('/posts', input),
    ...usePostWriteOptions(),
  });
}

export function useSetPostSold(postId) {
  const { api } = useAccount();
  return useActionMutation({
    mutationFn: (isSold) => api.patch(`/posts/${postId}`, { isSold }),
    ...usePostWriteOptions(),
  });
}

export function useDeletePost(postId) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.delete(`/posts/${postId}`),
    invalidates: [postKeys.lists],
  });
}
