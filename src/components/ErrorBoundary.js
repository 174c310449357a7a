import { ErrorBoundary as ReactErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from './EmptyState.js';
import { useServices } from '../contexts/services.js';

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="construct-outline"
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export function ErrorBoundary({ children }) {
  const { crashReporter } = useServices();
  return (
    <ReactErrorBoundary FallbackComponent={CrashScreen} onError={crashReporter.reportError}>
      {children}
    </ReactErrorBoundary>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
