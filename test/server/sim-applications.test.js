import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertNoLineContains,
  dumpDatabase,
  expectError,
  expectFieldError,
  getIds,
  getItems,
  getRecord,
  listRefundCounts,
  setUpServer,
} from './fixture.js';
import { createMember, createOperator } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import {
  advanceSimApplication,
  CATALOGUE,
  createSimApplication,
  getRelativeDate,
  submitSimApplication,
} from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const server = await setUpServer();
const { db } = server;

const [, paidPlan] = CATALOGUE.plans;
await db
  .insertInto('carriers')
  .values(['baro', 'retired'].map((id) => ({ id, name: id })))
  .execute();
await db
  .insertInto('plans')
  .values([
    { ...paidPlan, id: 'card-only', carrierId: 'baro', monthlyKrw: 9900, passportOk: false },
    { ...paidPlan, id: 'withdrawn', carrierId: 'retired', active: false },
  ])
  .execute();

test('active plans are listed cheapest first, and can be filtered by carrier', async () => {
  const member = await createMember(server);
  assert.deepEqual(getIds(await getItems(member, '/sim/plans')), ['card-only', 'free', 'paid']);
  assert.deepEqual(getIds(await getItems(member, '/sim/plans?carrierId=baro')), ['card-only']);
});

test('only carriers with an active plan are listed', async () => {
  const carriers = await getItems(await createMember(server), '/sim/carriers');
  assert.deepEqual(getIds(carriers), ['baro', 'nuri']);
});

test('an airport application carries its terminal, a pickup code and its history', async () => {
  const member = await createMember(server);
  const application = await createSimApplication(member, { fulfilment: 'airport' });
  assert.equal(application.airportTerminal, '2');
  assert.match(application.pickupCode, /^DC-[2-9A-HJKMNP-TV-Z]{6}$/);
  assert.deepEqual(
    application.history.map(({ state }) => state),
    ['submitted'],
  );
});

test('a delivery keeps its address and drops leftover pickup details', async () => {
  const input = { fulfilment: 'delivery', pickupPointId: 'icn-2', arrivalTime: '09:00' };
  const application = await createSimApplication(await createMember(server), input);
  assert.equal(application.deliveryAddress, '서울 마포구 양화로 45, 302호 (04050)');
  assert.deepEqual([application.pickupPoint, application.arrivalTime], [null, null]);
});

test('details as people type them give the same application as clean ones', async () => {
  const application = await createSimApplication(await createMember(server), {
    fullName: ' Nguyễn  Thị Linh ',
    idNumber: '０１０３０１８１２３４５６',
    phoneContact: '０１０ー２３４５−６７８９',
    nationality: 'vn',
  });
  const { fullName, idNumber, phoneContact, nationality } = application;
  assert.deepEqual(
    [fullName, idNumber, phoneContact, nationality],
    ['NGUYEN THI LINH', '010301-8••••••', '+821023456789', 'VN'],
  );
});

test('the ID number is stored only encrypted, with a key version', async () => {
  const { id } = await createSimApplication(await createMember(server));
  const row = await db
    .selectFrom('simApplications')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  assert.match(row.idNumberEnc, /^v1\./);
  assertNoLineContains(await dumpDatabase(db), ['8123456']);
});

test('an impossible card number is refused without being echoed', async () => {
  const response = submitSimApplication(await createMember(server), { idNumber: '011301-8123456' });
  await expectFieldError('idNumber', response);
  assert.doesNotMatch(JSON.stringify((await response).body), /011301|8123456/);
});

const REFUSED_INPUTS = [
  ['no consent', 'consent', { consent: false }],
  ['an inactive plan', 'planId', { planId: 'withdrawn' }],
  [
    'a passport on a card-only plan',
    'idType',
    { planId: 'card-only', idType: 'passport', idNumber: 'C1234567' },
  ],
  ['an airport counter as the store', 'pickupPointId', { pickupPointId: 'icn-2' }],
  [
    'an arrival yesterday',
    'arrivalDate',
    { fulfilment: 'airport', arrivalDate: getRelativeDate(-1) },
  ],
  ['an arrival in 92 days', 'arrivalDate', { arrivalDate: getRelativeDate(92) }],
  [
    'an address abroad',
    'delivery.street',
    {
      fulfilment: 'delivery',
      delivery: { postcode: '10001', street: '350 Fifth Avenue, New York' },
    },
  ],
];

for (const [description, field, input] of REFUSED_INPUTS) {
  test(`${description} is refused before any charge`, async () => {
    const member = await createMember(server);
    await expectFieldError(field, submitSimApplication(member, input));
    assert.deepEqual(listRefundCounts(server.providers, member), []);
  });
}

test('parallel applications with different keys leave one unfinished application', async () => {
  const member = await createMember(server);
  const responses = await runInParallel(5, () => submitSimApplication(member));
  const refusals = responses.filter(({ body }) => body.code === 'application_in_progress');
  assert.equal(refusals.length, 4);
  assert.deepEqual(listRefundCounts(server.providers, member), [0]);
});

test('a member can cancel while submitted, and then apply again', async () => {
  const member = await createMember(server);
  const first = await createSimApplication(member);
  await expectStatus(200, member.post(`/sim/applications/${first.id}/cancel`));
  await createSimApplication(member);
  const applications = await getItems(member, '/sim/applications');
  assert.deepEqual(
    applications.map(({ state }) => state),
    ['submitted', 'cancelled'],
  );
});

async function createDelivery(state) {
  const member = await createMember(server);
  const application = await createSimApplication(member, { fulfilment: 'delivery' });
  await advanceSimApplication(server, await createOperator(server), application, state);
  return { member, path: `/sim/applications/${application.id}` };
}

test('a member cannot cancel once approved', async () => {
  const { member, path } = await createDelivery('approved');
  await expectError('illegal_move', member.post(`${path}/cancel`));
});

test('a member cannot confirm receipt before shipping', async () => {
  const { member, path } = await createDelivery('approved');
  await expectError('illegal_move', member.post(`${path}/received`));
});

test('confirming receipt flags the application but does not activate it', async () => {
  const { member, path } = await createDelivery('shipped');
  const application = await expectStatus(200, member.post(`${path}/received`));
  assert.notEqual(application.receivedAt, null);
  assert.equal(application.state, 'shipped');
});

test('an application keeps the plan as it was when submitted', async () => {
  const member = await createMember(server);
  const { id, plan } = await createSimApplication(member, { planId: 'card-only' });
  await db.updateTable('plans').set({ name: 'Renamed' }).where('id', '=', 'card-only').execute();
  assert.deepEqual((await getRecord(member, `/sim/applications/${id}`)).plan, plan);
});
