import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertNoLineContains,
  dumpDatabase,
  expectError,
  expectFieldError,
  setUpServer,
} from './fixture.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { removeOperator } from '../../server/features/account/operators.js';
import {
  createMember,
  createOperator,
  findSignInCode,
  generateEmail,
  requestSignInCode,
  signIn,
} from '../support/accounts.js';
import { createClient, expectStatus } from '../support/client.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer({ environment: { TRUST_PROXY: '127.0.0.1' } });
const { services } = server;
const stranger = createClient(server);

const requestCode = (email, headers) => stranger.post('/auth/request', { email }, headers);
const verifyCode = (credentials) => stranger.post('/auth/verify', credentials);

async function issueCredentials(email = generateEmail()) {
  return { email, code: await requestSignInCode(server, email) };
}

function guessWrongly({ email, code }, count) {
  const wrongCode = code === '000000' ? '111111' : '000000';
  return runInParallel(count, () => verifyCode({ email, code: wrongCode }));
}

async function signInToAdmin(email) {
  const request = { email, language: 'en', ip: '192.0.2.1', audience: 'admin' };
  await services.signIn.requestCode(request);
  return services.signIn.verifyCode({ ...request, code: findSignInCode(server, email) });
}

test('a first sign-in gives a 256-bit token and a user without a role', async () => {
  const { token, user } = await expectStatus(200, verifyCode(await issueCredentials()));
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.deepEqual([user.role, user.termsAcceptedAt, user.isPremium], [null, null, false]);
});

test('known and unknown addresses get the same reply', async () => {
  const member = await createMember(server);
  const knownReply = await expectStatus(200, requestCode(member.email));
  assert.deepEqual(await expectStatus(200, requestCode(generateEmail())), knownReply);
});

test('a wrong code is refused with the exact message', async () => {
  const [response] = await guessWrongly(await issueCredentials(), 1);
  const { message } = await expectError('code_invalid', response);
  assert.equal(message, 'Code invalid, request a new one');
});

test('a code works once, also when sent in parallel', async () => {
  const credentials = await issueCredentials();
  const responses = await runInParallel(5, () => verifyCode(credentials));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401, 401, 401]);
});

test('a code expires after 10 minutes', async () => {
  const [early, late] = await runInParallel(2, () => issueCredentials());
  server.clock.advance(9 * MINUTE_MS);
  await expectStatus(200, verifyCode(early));
  server.clock.advance(MINUTE_MS);
  await expectError('code_invalid', verifyCode(late));
});

test('a code survives four wrong tries but not five', async () => {
  const [surviving, exhausted] = await runInParallel(2, () => issueCredentials());
  await Promise.all([guessWrongly(surviving, 4), guessWrongly(exhausted, 5)]);
  await expectStatus(200, verifyCode(surviving));
  await expectError('code_invalid', verifyCode(exhausted));
});

test('an address gets five unused codes an hour', async () => {
  const email = generateEmail();
  const responses = await runInParallel(7, () => requestCode(email));
  assert.deepEqual(
    responses.map(({ status }) => status).sort(),
    [200, 200, 200, 200, 200, 429, 429],
  );
  server.clock.advance(HOUR_MS);
  await expectStatus(200, requestCode(email));
});

test('used codes do not count towards the hourly limit', async () => {
  const email = generateEmail();
  for (let count = 0; count < 5; count += 1) await signIn(server, email);
  await expectStatus(200, requestCode(email));
});

test('twenty wrong tries lock the address for a day', async () => {
  const email = generateEmail();
  for (let count = 0; count < 4; count += 1) await guessWrongly(await issueCredentials(email), 5);
  server.clock.advance(2 * HOUR_MS);
  await expectError('rate_limited', requestCode(email));
  server.clock.advance(DAY_MS);
  await expectStatus(200, verifyCode(await issueCredentials(email)));
});

test('an IP address gets 300 codes an hour', async () => {
  const requestFrom = (ip) => requestCode(generateEmail(), { 'x-forwarded-for': ip });
  await services.rateLimits.consume('signInCode', services.keys.hashValues('ip', '192.0.2.7'), 299);
  await expectStatus(200, requestFrom('192.0.2.7'));
  await expectError('rate_limited', requestFrom('192.0.2.7'));
  await expectStatus(200, requestFrom('192.0.2.8'));
});

test('a padded upper-case address and a full-width code sign in like the plain forms', async () => {
  const { email, code } = await issueCredentials();
  const fullWidthCode = [...code].map((digit) => '０１２３４５６７８９'[digit]).join(' ');
  const typed = { email: ` ${email.toUpperCase()} `, code: fullWidthCode };
  const { user } = await expectStatus(200, verifyCode(typed));
  assert.equal(user.email, email);
});

test('an address cannot smuggle in a mail header', async () => {
  await expectFieldError('email', requestCode('a@example.com\r\nBcc: b@example.com'));
});

test('loading the mailed link does not spend its code', async () => {
  const credentials = await issueCredentials(`tagged+${generateEmail()}`);
  const [mail] = server.mailer.getMailsTo(credentials.email);
  const link = new URL(/http\S+/.exec(mail.text)[0]);
  assert.equal(link.origin + link.pathname, 'http://dochak.test/app/code');
  assert.deepEqual(Object.fromEntries(link.searchParams), credentials);

  await runInParallel(2, () => stranger.get(link.pathname + link.search));
  await expectStatus(200, verifyCode(credentials));
});

test('mail and errors follow Accept-Language before sign-in', async () => {
  const email = generateEmail();
  const headers = { 'accept-language': 'mn-MN,vi-KR;q=0.9,en;q=0.8' };
  await requestCode(email, headers);
  assert.match(server.mailer.getMailsTo(email)[0].subject, /mã đăng nhập/);
  const { body } = await stranger.post('/auth/verify', { email, code: '' }, headers);
  assert.equal(body.message, 'Mã không hợp lệ, hãy yêu cầu mã mới');
});

test('a mail outage answers 503 and does not use up the hourly codes', async () => {
  const email = generateEmail();
  server.mailer.isDown = true;
  for (let count = 0; count < 5; count += 1) await expectError('unavailable', requestCode(email));
  server.mailer.isDown = false;
  await expectStatus(200, requestCode(email));
});

test('codes, tokens and unverified addresses are not stored in plain text', async () => {
  const { token } = await signIn(server);
  const { email, code } = await issueCredentials();
  assertNoLineContains(await dumpDatabase(server.db), [token, email, `"${code}"`]);
});

test('a token is kept alive by use and lapses after 90 idle days', async () => {
  const member = await createMember(server);
  for (const idleDays of [89, 89]) {
    server.clock.advance(idleDays * DAY_MS);
    await expectStatus(200, member.get('/me'));
  }
  server.clock.advance(90 * DAY_MS);
  await expectError('unauthorized', member.get('/me'));
});

test('signing out revokes only that device', async () => {
  const phone = await createMember(server);
  const tablet = await signIn(server, phone.email);
  await expectStatus(204, phone.post('/auth/sign-out'));
  await expectError('unauthorized', phone.get('/me'));
  await expectStatus(200, tablet.get('/me'));
});

test('an admin code is not mailed to anyone but an operator', async () => {
  const member = await createMember(server);
  await assert.rejects(signInToAdmin(member.email), { code: 'code_invalid' });
  assert.equal(server.mailer.getMailsTo(member.email).length, 1);
});

test('an admin session ends after 12 hours, however active it is', async () => {
  const { token } = await signInToAdmin((await createOperator(server)).email);
  server.clock.advance(11 * HOUR_MS);
  assert.notEqual(await services.sessions.authenticate(token, 'admin'), null);
  server.clock.advance(HOUR_MS);
  assert.equal(await services.sessions.authenticate(token, 'admin'), null);
});

test('app and admin tokens are not interchangeable', async () => {
  const operator = await createOperator(server);
  const { token: adminToken } = await signInToAdmin(operator.email);
  assert.equal(await services.sessions.authenticate(operator.token, 'admin'), null);
  await expectError('unauthorized', createClient(server, adminToken).get('/me'));
});

test('removing an operator ends their admin session', async () => {
  const { email } = await createOperator(server);
  const { token } = await signInToAdmin(email);
  await removeOperator(server.db, email);
  assert.equal(await services.sessions.authenticate(token, 'admin'), null);
});
