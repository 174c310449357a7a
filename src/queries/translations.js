import pLimit from 'p-limit';
import { useState } from 'react';

import { useApiQuery } from './base.js';
import { useAccount } from '../contexts/auth.js';

const FIELDS_BY_TYPE = {
  post: ['title', 'body'],
  comment: ['body'],
  job: ['title', 'description', 'schedule'],
  application: ['message'],
  message: ['text'],
};

// These requests wait for the provider, and must not occupy every connection to the server.
const limitConcurrency = pLimit(3);

function getTranslationResult(record, query) {
  if (['none', 'done'].includes(record.translationState)) return record;
  if (query.isFetching) return { translationState: 'pending' };
  if (query.isError || query.isPaused) return { translationState: 'failed' };
  return query.data ?? { translationState: record.translationState ?? 'none' };
}

/**
 * Resolves what the reader sees of a record that someone else wrote: `text` holds its fields,
 * translated unless the reader asked for the original. A pending translation is fetched.
 */
export function useRecordTranslation(type, record) {
  const { api, user } = useAccount();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const original = Object.fromEntries(FIELDS_BY_TYPE[type].map((field) => [field, record[field]]));

  const query = useApiQuery({
    // The original text is part of the key, so that a translation never outlives an edit.
    queryKey: ['translations', type, record.id, user.language, record.sourceLang, original],
    queryFn: ({ signal }) =>
      limitConcurrency(() => api.get(`/translations/${type}/${record.id}`, { signal })),
    enabled: record.translationState === 'pending',
    staleTime: ({ state }) => (state.data?.translationState === 'done' ? 'static' : 0),
    meta: { isMemoryOnly: true },
  });

  const { translation, translationState } = getTranslationResult(record, query);
  return {
    text: isOriginalShown ? original : { ...original, ...translation },
    state: translationState,
    sourceLang: record.sourceLang,
    isOriginalShown,
    toggleOriginal: () => setIsOriginalShown(!isOriginalShown),
    retry: () => query.refetch(),
  };
}
