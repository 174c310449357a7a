import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInOperator } from './browser.js';
import { setUpServer } from '../server/fixture.js';
import { createMember } from '../support/accounts.js';
import {
  createSimApplication,
  getRelativeDate,
  insertCatalogue,
  submitSimApplication,
} from '../support/records.js';
import { startTestServer } from '../support/server.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const operator = await signInOperator(server);

async function applyAsNewMember(overrides, targetServer = server) {
  return createSimApplication(await createMember(targetServer), overrides);
}

async function searchQueue(q) {
  return operator.get(`/admin/sim?${new URLSearchParams({ q })}`);
}

async function startEmptyQueue(t) {
  const ownServer = await startTestServer();
  t.after(ownServer.close);
  await insertCatalogue(ownServer);
  return { ownServer, ownOperator: await signInOperator(ownServer) };
}

const application = await applyAsNewMember({ fullName: 'TRAN VAN DUC' });
await applyAsNewMember({ fullName: 'SATO HARUKA' });

for (const search of [
  'tran van duc',
  'Đức',
  'Đức Trần'.normalize('NFD'),
  'ＤＵＣ',
  'du',
  'vanduc',
]) {
  test(`searching for "${search}" finds TRAN VAN DUC`, async () => {
    assert.deepEqual((await searchQueue(search)).listTexts('.row-link'), ['TRAN VAN DUC']);
  });
}

test('a pickup code opens its application, however it is typed', async () => {
  const { pickupCode } = application;
  for (const search of [
    pickupCode,
    pickupCode.slice(3).toLowerCase(),
    pickupCode.replace('-', ' '),
  ]) {
    assert.equal((await searchQueue(search)).getText('#pane-title'), 'TRAN VAN DUC');
  }
});

test('SQL wildcards in a search are plain characters', async () => {
  for (const search of ['%', '_', '\\']) {
    assert.match((await searchQueue(search)).getText('.empty'), /Nothing matches/);
  }
});

test('the queue counts and filters by state', async (t) => {
  const { ownServer, ownOperator } = await startEmptyQueue(t);
  const [approved, rejected] = await runInParallel(4, () => applyAsNewMember({}, ownServer));
  await ownOperator.submit(`/admin/sim/${approved.id}/move`, { to: 'approved' });
  await ownOperator.submit(`/admin/sim/${rejected.id}/move`, { to: 'rejected', reason: 'Expired' });

  const page = await ownOperator.get('/admin/sim?filter=approved');
  assert.deepEqual(page.listTexts('.counts a'), [
    'All 4',
    'Submitted 2',
    'Approved 1',
    'Ready / shipped 0',
    'Activated 0',
    'Ended 1',
  ]);
  assert.deepEqual(page.listTexts('.row-link + small'), [approved.pickupCode]);
});

test('the queue leaves out an application whose fee is unconfirmed', async (t) => {
  const expectedCounts = (await operator.get('/admin/sim')).listTexts('.counts a');
  t.mock.method(server.providers.payments, 'pay', () => Promise.reject(new Error('Timeout')));
  const { status } = await submitSimApplication(await createMember(server), { fullName: 'UNPAID' });
  assert.equal(status, 202);

  const page = await searchQueue('unpaid');
  assert.deepEqual(page.listTexts('.row-link'), []);
  assert.deepEqual(page.listTexts('.counts a'), expectedCounts);
});

test('the next page continues the queue without repeats', async (t) => {
  const { ownServer, ownOperator } = await startEmptyQueue(t);
  const applications = await runInParallel(21, () => applyAsNewMember({}, ownServer));
  const firstPage = await ownOperator.get('/admin/sim');
  const secondPage = await ownOperator.get(firstPage.$('[rel=next]').attr('href'));
  const codes = [firstPage, secondPage].flatMap((page) => page.listTexts('.row-link + small'));
  assert.deepEqual(codes.sort(), applications.map(({ pickupCode }) => pickupCode).sort());
});

test("arrivals list the Seoul day's airport pickups by time, marking any outside the hours", async () => {
  const arrivalDate = getRelativeDate(5);
  for (const arrivalTime of ['23:10', '08:05']) {
    await applyAsNewMember({ fulfilment: 'airport', arrivalDate, arrivalTime });
  }
  await applyAsNewMember({ fulfilment: 'airport', arrivalDate: getRelativeDate(4) });
  server.clock.setTime(`${arrivalDate}T00:30:00+09:00`);

  const page = await (await signInOperator(server)).get('/admin/arrivals');
  assert.equal(page.getText('.arrivals h3'), 'Incheon Airport · Terminal 2');
  assert.deepEqual(page.listTexts('td:has(time)'), ['08:05', '23:10 Outside desk hours']);
});
