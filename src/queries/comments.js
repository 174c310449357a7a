import { useActionMutation, useApiMutation, usePagedQuery } from './base.js';
import { postKeys } from './posts.js';
import { useAccount } from '../contexts/auth.js';

export const commentKeys = { all: ['comments'], forPost: (postId) => ['comments', postId] };

function getAffectedKeys(postId) {
  return [commentKeys.forPost(postId), postKeys.detail(postId), postKeys.lists];
}

export function useComments(postId) {
  return usePagedQuery({
    queryKey: commentKeys.forPost(postId),
    path: `/posts/${postId}/comments`,
    staleTime: 0,
  });
}

export function useAddComment(postId) {
  const { postOnce } = useAccount().session;
  return useActionMutation({
    mutationFn: (body) => postOnce(`/posts/${postId}/comments`, { body }),
    invalidates: getAffectedKeys(postId),
  });
}

export function useDeleteComment({ id, postId }) {
  const { api } = useAccount();
  return useApiMutation({
    mutationFn: () => api.delete(`/comments/${id}`),
    invalidates: getAffectedKeys(postId),
  });
}
