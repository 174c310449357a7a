import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';

import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { launchSignedInApp, openTab } from './support/app.js';
import { PLAN, USER } from './support/records.js';
import { createCrashReporter } from '../../src/services/crash-reporter.js';

async function startReceiver() {
  const envelopes = [];
  const server = createServer(async (request, response) => {
    envelopes.push(await readText(request));
    response.setHeader('connection', 'close').end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${server.address().port}`;

  // Expo's fetch is native code, so Node's own carries the requests for this receiver.
  const nodeFetch = runInThisContext('fetch');
  globalThis.fetch = async (url, options) => {
    if (!url.startsWith(`http://${host}/`)) throw new Error(`Unexpected request to ${url}`);
    return nodeFetch(url, options);
  };
  return { server, envelopes, dsn: `http://public@${host}/1` };
}

test('a screen that crashes is replaced by a friendly one', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launchSignedInApp({ plans: [{ ...PLAN, carrierName: null }] });
  await openTab('SIM');

  expect(await screen.findByText(/Your account and your orders are safe/)).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('without a DSN, Sentry is never started', async () => {
  await createCrashReporter(undefined).reportError(new Error('Unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a report carries the user id and nothing personal', async () => {
  const { server, envelopes, dsn } = await startReceiver();
  const crashReporter = createCrashReporter(dsn);
  await crashReporter.setUserId(USER.id);
  Sentry.addBreadcrumb({ message: `Signed in as ${USER.displayName}` });
  await crashReporter.reportError(
    new Error(`Failed for ${USER.email} with 010301-8123456 at /code?code=048217`),
  );

  try {
    await waitFor(() => expect(envelopes).toHaveLength(1));
    expect(envelopes[0]).toContain(`"user":{"id":"${USER.id}"}`);
    expect(envelopes[0]).not.toMatch(/linh|8123456|code=048217/i);
  } finally {
    await Sentry.close();
    server.close();
  }
});
