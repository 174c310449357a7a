import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { showToast } from './toast.js';

/** Returns a function that opens a URL in another app, and says so when none can handle it. */
export function useUrlOpener(failureMessage) {
  const { t } = useTranslation();
  return (url) =>
    Linking.openURL(url).catch(() =>
      showToast('error', failureMessage ?? t('errors.noAppForLink')),
    );
}
