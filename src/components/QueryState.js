import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState.js';
import { WarningNote } from './Note.js';
import { Screen } from './Screen.js';
import { Skeleton } from './Skeleton.js';
import { TitleBand } from './TitleBand.js';
import { useIsOnline } from '../contexts/network.js';
import { tones } from '../styles/index.js';
import { getErrorMessage } from '../utils/error-message.js';

/** The offline, error or loading state of a query that has nothing to show. */
export function QueryPlaceholder({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone={tones.neutral}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (!query.error) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone={tones.danger}
      title={t('errors.loadTitle')}
      message={getErrorMessage(query.error, t)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Says that the data on screen could not be refreshed. The offline banner covers being offline. */
export function RefreshErrorNote({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline || !query.isRefetchError) return null;
  return (
    <WarningNote action={{ label: t('common.retry'), onPress: () => query.refetch() }}>
      {t('errors.refresh')}
    </WarningNote>
  );
}

/** Renders `children(data)`, or a screen titled `title` while there is no data to render. */
export function QueryScreen({ query, title, children }) {
  const isRecordGone = ['not_found', 'forbidden'].includes(query.error?.code);
  if (query.data !== undefined && !isRecordGone) return children(query.data);
  return (
    <Screen header={<TitleBand title={title} />}>
      <QueryPlaceholder query={query} />
    </Screen>
  );
}
