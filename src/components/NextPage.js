import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button.js';
import { Column } from './Layout.js';
import { ErrorNote } from './Note.js';
import { spacing, tones } from '../styles/index.js';

/**
 * Returns a list's `onEndReached` handler. A list calls it only once per length, so the request
 * is remembered until it can run: a refetch may be under way, or may cancel it.
 */
export function useEndReachedHandler(query) {
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const [itemCountAtEnd, setItemCountAtEnd] = useState(null);
  const shouldFetch =
    hasNextPage && itemCountAtEnd === data.length && fetchStatus === 'idle' && !isError;

  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setItemCountAtEnd(data?.length);
}

export function NextPageButton({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Column style={styles.container}>
      {query.isFetchNextPageError && <ErrorNote error={query.error} />}
      <Button
        isCompact
        requiresNetwork
        tone={tones.neutral}
        label={t('common.loadMore')}
        isLoading={query.isFetchingNextPage}
        onPress={() => query.fetchNextPage()}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ container: { padding: spacing.lg, paddingTop: 0 } });
