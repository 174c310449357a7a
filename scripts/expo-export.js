import { execSync } from 'node:child_process';

export function runExpoExport(options, environment) {
  execSync(`expo export ${options.join(' ')}`, {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}
