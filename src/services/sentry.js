import * as Sentry from '@sentry/react-native';

import { scrubEvent } from './scrub-event.js';

export function startSentry(dsn) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and logged text, and native crashes bypass beforeSend.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: scrubEvent,
  });
  return Sentry;
}
