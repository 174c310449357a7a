import { getDefaultConfig } from 'expo/metro-config.js';

const { EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN } = process.env;

export default {
  ...getDefaultConfig(import.meta.dirname),
  // These settings are inlined into cached modules, and an export would reuse the old values.
  cacheVersion: JSON.stringify([EXPO_PUBLIC_API_URL, EXPO_PUBLIC_SENTRY_DSN]),
};
