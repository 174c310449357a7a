import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createBrowser, signInOperator, signInWithCode } from './browser.js';
import { HOUR_MS } from '../../domain/dates.js';
import { addOperator, removeOperator } from '../../server/features/account/operators.js';
import { setUpServer } from '../server/fixture.js';
import {
  createMember,
  findSignInCode,
  generateEmail,
  requestSignInCode,
} from '../support/accounts.js';
import { CATALOGUE } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const server = await setUpServer();

async function getSessionCookie(targetServer) {
  const { email } = await addOperator(targetServer.db, generateEmail());
  const { headers } = await signInWithCode(targetServer, createBrowser(targetServer), email);
  return headers.getSetCookie().find((cookie) => cookie.startsWith('admin_session='));
}

async function openSignInForm() {
  const browser = createBrowser(server);
  await browser.get('/admin/sign-in');
  return browser;
}

test('a visitor is sent to the sign-in form', async () => {
  const page = await createBrowser(server).get('/admin/sim');
  assert.equal(page.location, '/admin/sign-in');
});

test('the session cookie is HttpOnly, limited to /admin and good for 12 hours', async () => {
  const [, ...attributes] = (await getSessionCookie(server)).split('; ');
  assert.deepEqual(attributes.sort(), ['HttpOnly', 'Max-Age=43200', 'Path=/admin', 'SameSite=Lax']);
});

test('the session cookie is Secure when PUBLIC_URL is https', async (t) => {
  const environment = { PUBLIC_URL: 'https://dochak.test' };
  const httpsServer = await startTestServer({ database: server.database, environment });
  t.after(httpsServer.close);
  assert.match(await getSessionCookie(httpsServer), /; Secure/);
});

test('a member gets the same reply as an operator, but no mail', async () => {
  const { email } = await createMember(server);
  const mailCount = server.mailer.getMailsTo(email).length;
  const page = await (await openSignInForm()).submit('/admin/sign-in', { email });
  assert.equal(page.getText('h1'), 'Enter your code');
  assert.equal(server.mailer.getMailsTo(email).length, mailCount);
});

test("a member's code for the app does not open the admin view", async () => {
  const { email } = await createMember(server);
  const code = await requestSignInCode(server, email);
  const page = await (await openSignInForm()).post('/admin/verify', { email, code });
  assert.equal(page.status, 422);
  assert.equal(page.getText('[role=alert]'), 'Code invalid, request a new one');
});

test('an address in capitals and a code in full-width digits sign in', async () => {
  const { email } = await addOperator(server.db, generateEmail());
  const browser = await openSignInForm();
  const page = await browser.submit('/admin/sign-in', { email: ` ${email.toUpperCase()} ` });
  const code = findSignInCode(server, email).replace(
    /\d/g,
    (digit) => '０１２３４５６７８９'[digit],
  );
  await browser.submit('/admin/verify', { email: page.getValue('email'), code });
  assert.equal((await browser.get('/admin/sim')).status, 200);
});

test('a malformed address is shown again beside its error', async () => {
  const page = await (await openSignInForm()).post('/admin/sign-in', { email: 'jisoo@' });
  assert.equal(page.status, 422);
  assert.equal(page.getValue('email'), 'jisoo@');
  assert.deepEqual(page.listInvalidFields(), ['email']);
});

test('a session ends after 12 hours', async () => {
  const operator = await signInOperator(server);
  server.clock.advance(12 * HOUR_MS);
  assert.equal((await operator.get('/admin/sim')).location, '/admin/sign-in');
});

test('signing out revokes the session', async () => {
  const operator = await signInOperator(server);
  await operator.submit('/admin/sign-out');
  const sessions = await server.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'userId')
    .select('sessions.id')
    .where('email', '=', operator.email)
    .execute();
  assert.deepEqual(sessions, []);
});

test('removing the operator role ends access at once', async () => {
  const operator = await signInOperator(server);
  await removeOperator(server.db, operator.email);
  assert.equal((await operator.get('/admin/sim')).location, '/admin/sign-in');
});

test("a form without this browser's CSRF token changes nothing", async () => {
  const operator = await signInOperator(server);
  const otherToken = (await createBrowser(server).get('/admin/sign-in')).getValue('_csrf');
  for (const _csrf of ['', otherToken]) {
    const page = await operator.post('/admin/carriers', { _csrf, id: 'nuri', name: 'Nuri' });
    assert.equal(page.status, 403);
    assert.match(page.getText('main'), /This form has expired/);
  }
  assert.deepEqual(
    await server.db.selectFrom('carriers').selectAll().execute(),
    CATALOGUE.carriers,
  );
});
