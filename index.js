import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App.js';
import { resolveApiUrl } from './src/config/api-url.js';
import { createServices } from './src/services/index.js';

preventAutoHideAsync();

const services = createServices({
  apiUrl: resolveApiUrl(process.env.EXPO_PUBLIC_API_URL),
  sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  webBasePath: process.env.EXPO_BASE_URL,
});

registerRootComponent(() => <App services={services} />);
