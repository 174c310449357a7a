import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { expectError, getRecord, setUpServer } from './fixture.js';
import { createClient } from '../support/client.js';

const INDEX_HTML = '<!doctype html><div id="root"></div>';
const BUNDLE_NAME = `index-${'a1'.repeat(16)}.js`;
const BUNDLE = 'console.log("Dochak");\n'.repeat(500);

const webBuildDirectory = await mkdtemp(path.join(tmpdir(), 'dochak-web-'));
after(() => rm(webBuildDirectory, { recursive: true }));
await writeFile(path.join(webBuildDirectory, 'index.html'), INDEX_HTML);
await writeFile(path.join(webBuildDirectory, BUNDLE_NAME), BUNDLE);
await writeFile(path.join(webBuildDirectory, `${BUNDLE_NAME}.gz`), gzipSync(BUNDLE));

async function createBrowser(environment) {
  return createClient(await setUpServer({ settings: { webBuildDirectory }, environment }));
}

const browser = await createBrowser();
const httpsBrowser = await createBrowser({
  PUBLIC_URL: 'https://dochak.test',
  EXPO_PUBLIC_SENTRY_DSN: 'https://key@sentry.test/1',
});

test('the root redirects to the app', async () => {
  assert.equal((await browser.get('/')).headers.get('location'), '/app/');
});

for (const screenPath of [
  '/app',
  '/app/',
  '/app/delete-account',
  '/app/code?email=a@example.com',
]) {
  test(`${screenPath} serves index.html, to be revalidated`, async () => {
    assert.equal(String(await getRecord(browser, screenPath)), INDEX_HTML);
    assert.equal((await browser.get(screenPath)).headers.get('cache-control'), 'no-cache');
  });
}

test('a bundle is compressed and cached for good', async () => {
  const { headers, body } = await browser.get(`/app/${BUNDLE_NAME}`, { 'accept-encoding': 'gzip' });
  assert.equal(headers.get('content-encoding'), 'gzip');
  assert.match(headers.get('cache-control'), /immutable/);
  assert.equal(String(body), BUNDLE);
});

test('a missing bundle is not found, rather than answered with index.html', async () => {
  await expectError('not_found', browser.get('/app/old-chunk.js'));
});

test('the policy allows what the app needs, and no inline script', async () => {
  const policy = (await browser.get('/app/jobs')).headers.get('content-security-policy');
  assert.match(policy, /default-src 'self';/);
  assert.match(policy, /style-src 'self' 'unsafe-inline'/);
  assert.match(policy, /img-src 'self' blob: data:/);
  assert.match(policy, /connect-src [^;]* ws:\/\/dochak\.test/);
  assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
});

test('over https, the headers require https and admit the crash report host', async () => {
  const { headers } = await httpsBrowser.get('/app/');
  assert.match(headers.get('strict-transport-security'), /max-age/);
  assert.match(
    headers.get('content-security-policy'),
    /wss:\/\/dochak\.test https:\/\/sentry\.test/,
  );
});
