import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNoLineContains, expectError, setUpServer } from './fixture.js';
import { API_CASES } from './route-cases.js';
import { callRoute, prepareRequest } from './route-fixture.js';
import { CardReaderError } from '../../server/card-reader/index.js';
import { RATE_LIMITS } from '../../server/http/rate-limits.js';
import { createMember, findSignInCode, generateEmail } from '../support/accounts.js';
import { buildPhotoForm, createClient, expectStatus } from '../support/client.js';
import { submitSimApplication } from '../support/records.js';

const server = await setUpServer();
const member = await createMember(server);

async function postRawBody({ token }, path, contentType, body) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(server.url + path, { method: 'POST', headers, body });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`a POST without a body may be labelled ${contentType}`, async () => {
    await expectStatus(204, postRawBody(await createMember(server), '/auth/sign-out', contentType));
  });
}

for (const [description, contentType, body] of [
  ['broken JSON', 'application/json', '{"title": '],
  ['a prototype key', 'application/json', '{"__proto__": {"role": "operator"}}'],
  ['an unsupported content type', 'application/xml', '<post/>'],
]) {
  test(`${description} is invalid input`, async () => {
    await expectError('invalid', postRawBody(member, '/posts', contentType, body));
  });
}

test('a multipart body that ends early is refused', async () => {
  const body = '--b\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc';
  await expectStatus(422, postRawBody(member, '/uploads', 'multipart/form-data; boundary=b', body));
});

test('an oversized JSON body is too large', async () => {
  await expectError('too_large', member.post('/posts', { body: 'x'.repeat(300_000) }));
});

test('an unknown or undecodable path is not found', async () => {
  await expectError('not_found', member.get('/nothing'));
  await expectError('not_found', member.get('/jobs/%E0%A4%A'));
});

test('another origin may call the API with a token', async () => {
  const { headers } = await createClient(server).request('OPTIONS', '/me', {
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PATCH',
      'access-control-request-headers': 'authorization',
    },
  });
  assert.equal(headers.get('access-control-allow-origin'), '*');
  assert.match(headers.get('access-control-allow-methods'), /PATCH/);
  assert.equal(headers.get('access-control-allow-headers'), 'authorization');
});

test('a full card reader queue answers 503', async (context) => {
  context.mock.method(server.cardReader, 'readCard', () =>
    Promise.reject(new CardReaderError('queue_full')),
  );
  await expectError('unavailable', member.post('/sim/scan', buildPhotoForm('photo')));
});

const LIMITED_ROUTES = {
  scan: 'POST /sim/scan',
  purchase: 'POST /esim/orders',
  job: 'POST /jobs',
  application: 'POST /jobs/:id/applications',
  post: 'POST /posts',
  comment: 'POST /posts/:id/comments',
  upload: 'POST /uploads',
  report: 'POST /reports',
  block: 'POST /blocks',
};

for (const [action, route] of Object.entries(LIMITED_ROUTES)) {
  const { points } = RATE_LIMITS[action];
  test(`${route} is limited to ${points} per account`, async () => {
    const [, , setUp] = API_CASES.find(([name]) => name === route);
    const { owner, ...request } = await prepareRequest(server, setUp);
    await server.services.rateLimits.consume(action, owner.id, points - 1);

    assert.ok((await callRoute(owner, route, request)).status < 300);
    const refusal = await callRoute(owner, route, request);
    await expectError('rate_limited', refusal);
    assert.ok(Number(refusal.headers.get('retry-after')) > 0);
  });
}

test('an unexpected error is logged, and its details stay out of the reply', async (context) => {
  context.mock.method(server.services.account, 'getSummary', () =>
    Promise.reject(new Error('Disk is full')),
  );
  const body = await expectError('internal', member.get('/me/summary'));
  assert.doesNotMatch(JSON.stringify(body), /Disk/);
  assert.ok(server.logLines.some((line) => line.includes('Disk is full')));
});

test('logs hold no code, token, address, query string or ID number', async (context) => {
  const account = await createMember(server);
  const code = findSignInCode(server, account.email);
  await account.get(`/app/code?${new URLSearchParams({ email: account.email, code })}`);
  await account.get('/jobs?note=private-query');

  const providerError = new Error(`No card for ${account.email}, 010301-8123456, ${account.token}`);
  context.mock.method(server.providers.payments, 'pay', () => Promise.reject(providerError));
  await submitSimApplication(account);
  server.mailer.isDown = true;
  await account.post('/auth/request', { email: generateEmail() });
  server.mailer.isDown = false;

  // Six digits can occur by chance in a timestamp or a process id.
  const lines = server.logLines.map((line) => line.replace(/"(?:time|pid)":\d+/g, ''));
  assert.ok(lines.some((line) => line.includes('No card for')));
  assertNoLineContains(lines, [code, account.token, 'example.com', 'private-query', '8123456']);
});
