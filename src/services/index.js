import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { io } from 'socket.io-client';

import { createCrashReporter } from './crash-reporter.js';
import { createNetworkMonitor } from './network.js';
import { createSecureStore } from './secure-store.js';

export function createServices({ apiUrl, sentryDsn, webBasePath = '' }) {
  return {
    apiUrl,
    webBasePath,
    // XMLHttpRequest reports upload progress and reads local files on phones; fetch does neither.
    httpAdapter: 'xhr',
    createSocket: (token) =>
      io(apiUrl, {
        auth: { token },
        transports: ['websocket'],
        autoConnect: false,
        forceNew: true,
      }),
    storage: AsyncStorage,
    secureStore: createSecureStore(),
    networkMonitor: createNetworkMonitor(apiUrl),
    crashReporter: createCrashReporter(sentryDsn),
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
  };
}
