import { execSync } from 'node:child_process';

// The base path applies to the export only: Expo's dev server always serves from its root.
execSync('expo export --platform web --output-dir dist/web', {
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_PATH: '/app', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
