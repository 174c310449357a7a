import { Platform } from 'react-native';

/** The web build defaults to the server that serves it; a phone build has no default. */
export function resolveApiUrl(configuredUrl) {
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  if (Platform.OS === 'web') return window.location.origin;
  throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
}
