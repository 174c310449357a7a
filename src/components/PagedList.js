import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState.js';
import { Column } from './Layout.js';
import { NextPageButton, useEndReachedHandler } from './NextPage.js';
import { QueryPlaceholder, RefreshErrorNote } from './QueryState.js';
import { colors, radii, spacing } from '../styles/index.js';

/**
 * Shows a paged query with its loading, empty, error and offline states. `header` spans the full
 * width; `intro` sits between it and the rows; `empty` holds the props of EmptyState.
 */
export function PagedList({ query, header, intro, empty, renderItem }) {
  const listRef = useRef(null);
  const [isPulling, setIsPulling] = useState(false);
  const handleEndReached = useEndReachedHandler(query);
  useScrollToTop(listRef);

  async function refreshList() {
    setIsPulling(true);
    await query.refetch();
    setIsPulling(false);
  }

  return (
    <FlatList
      ref={listRef}
      tabIndex={0}
      data={query.data}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <Column style={[styles.intro, (intro || query.isRefetchError) && styles.filledIntro]}>
            <RefreshErrorNote query={query} />
            {intro}
          </Column>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.row}>
          {query.data ? <EmptyState {...empty} /> : <QueryPlaceholder query={query} />}
        </View>
      }
      ListFooterComponent={<NextPageButton query={query} />}
      onEndReached={handleEndReached}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isPulling && !query.isPaused}
          onRefresh={refreshList}
          progressViewOffset={radii.topBar}
          tintColor={colors.primary}
          colors={[colors.primary]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.md },
  intro: { paddingHorizontal: spacing.lg },
  filledIntro: { paddingTop: spacing.md },
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
