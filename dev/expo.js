import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

import pRetry from 'p-retry';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const STARTUP_RETRY_OPTIONS = { retries: 240, factor: 1, minTimeout: 500 };

/** Returns the child process of Expo's dev server. */
export function spawnExpo({ port, apiUrl, isLan }) {
  const hostFlag = isLan ? '--lan' : '--localhost';
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--web', hostFlag, '--port', port], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      BROWSER: 'none',
      EXPO_PUBLIC_API_URL: apiUrl,
    },
  });
}

async function fetchText(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`);
  return response.text();
}

/** Metro bundles on the first request, which would otherwise leave the first visit blank. */
export async function buildFirstBundle(appUrl) {
  const html = await pRetry(() => fetchText(appUrl), STARTUP_RETRY_OPTIONS);
  const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html);
  await fetchText(new URL(bundlePath, appUrl));
}
