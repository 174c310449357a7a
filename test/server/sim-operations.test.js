import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getRecord, listRefundCounts, setUpServer } from './fixture.js';
import { SIM_STATES } from '../../domain/sim-states.js';
import { createMember, createOperator } from '../support/accounts.js';
import {
  advanceSimApplication,
  createSimApplication,
  getRelativeDate,
  SIM_MOVE_DETAILS,
} from '../support/records.js';
import { waitUntil } from '../support/wait.js';

const server = await setUpServer();
const { db, services } = server;
const operator = await createOperator(server);

const reload = ({ id }) => services.simApplications.getForOperator(id);

function move({ id }, to, form = SIM_MOVE_DETAILS) {
  return services.simOperations.move(operator, id, { ...form, to });
}

async function createInState(state, fulfilment = 'store') {
  const member = await createMember(server);
  const application = await createSimApplication(member, { fulfilment });
  if (state === 'rejected') await move(application, state);
  else if (state === 'cancelled') await member.post(`/sim/applications/${application.id}/cancel`);
  else await advanceSimApplication(server, operator, application, state);
  return { ...application, member };
}

function assertFieldsRefused(promise, expectedFields) {
  return assert.rejects(promise, ({ violations }) => {
    assert.deepEqual(
      violations.map(({ field }) => field),
      expectedFields,
    );
    return true;
  });
}

const LEGAL_MOVES = [
  ['store', 'submitted', ['approved', 'rejected']],
  ['store', 'approved', ['ready', 'cancelled']],
  ['airport', 'approved', ['ready', 'cancelled']],
  ['delivery', 'approved', ['shipped', 'cancelled']],
  ['airport', 'ready', ['activated', 'cancelled']],
  ['delivery', 'shipped', ['activated', 'cancelled']],
  ['store', 'activated', ['cancelled']],
  ['store', 'rejected', []],
  ['store', 'cancelled', []],
];

for (const [fulfilment, from, legalStates] of LEGAL_MOVES) {
  test(`${fulfilment}: ${from} moves to ${legalStates.join(' or ') || 'nothing'}`, async () => {
    const application = await createInState(from, fulfilment);
    for (const to of SIM_STATES.filter((state) => !legalStates.includes(state))) {
      await assert.rejects(move(application, to), { code: 'illegal_move' });
    }
    for (const to of legalStates) {
      const movable = await createInState(from, fulfilment);
      await move(movable, to);
      assert.equal((await reload(movable)).state, to);
    }
  });
}

test('Premium comes with activation and not before', async () => {
  const application = await createInState('ready');
  assert.equal((await getRecord(application.member, '/me')).isPremium, false);
  await move(application, 'activated');
  assert.equal((await getRecord(application.member, '/me')).isPremium, true);
});

test('cancelling after activation keeps Premium and refunds nothing', async () => {
  const application = await createInState('activated');
  await move(application, 'cancelled');
  assert.equal((await getRecord(application.member, '/me')).isPremium, true);
  assert.equal((await reload(application)).paymentState, 'paid');
});

for (const [from, to] of [
  ['submitted', 'rejected'],
  ['ready', 'cancelled'],
]) {
  test(`a move from ${from} to ${to} refunds the fee`, async () => {
    const application = await createInState(from);
    await move(application, to);
    await waitUntil(async () => (await reload(application)).paymentState === 'refunded');
    assert.deepEqual(listRefundCounts(server.providers, application.member), [1]);
  });
}

for (const [from, to, requiredFields] of [
  ['submitted', 'rejected', ['reason']],
  ['approved', 'cancelled', ['reason']],
  ['approved', 'shipped', ['courier', 'trackingNo']],
  ['shipped', 'activated', ['simNumber']],
]) {
  test(`a move to ${to} needs ${requiredFields.join(' and ')}`, async () => {
    await assertFieldsRefused(move(await createInState(from, 'delivery'), to, {}), requiredFields);
  });
}

test('of two operators moving one row, one wins and the other is told', async () => {
  const application = await createInState('ready');
  const form = { ...SIM_MOVE_DETAILS, from: 'ready' };
  const moves = ['activated', 'cancelled'].map((to) => move(application, to, form));
  const results = await Promise.allSettled(moves);
  assert.deepEqual(results.map(({ reason }) => reason?.code).sort(), ['illegal_move', undefined]);
});

test('the history records each move and who made it', async () => {
  const { id } = await createInState('shipped', 'delivery');
  const events = await db
    .selectFrom('simEvents')
    .select(['state', 'operatorId'])
    .where('simApplicationId', '=', id)
    .orderBy('id')
    .execute();
  assert.deepEqual(events, [
    { state: 'submitted', operatorId: null },
    { state: 'approved', operatorId: operator.id },
    { state: 'shipped', operatorId: operator.id },
  ]);
});

test('revealing the ID number is logged with the operator', async () => {
  const { id } = await createInState('submitted');
  assert.equal(await services.simOperations.revealIdNumber(operator, id), '010301-8123456');
  const query = db.selectFrom('auditLog').select(['action', 'operatorEmail']);
  assert.deepEqual(await query.where('targetId', '=', id).execute(), [
    { action: 'reveal_id_number', operatorEmail: operator.email },
  ]);
});

test('staff can amend the arrival time without touching the date', async () => {
  const application = await createInState('ready', 'airport');
  await services.simOperations.amend(operator, application.id, { arrivalTime: '6:05' });
  const { arrivalDate, arrivalTime } = await reload(application);
  assert.deepEqual([arrivalDate, arrivalTime], [application.arrivalDate, '06:05']);
});

test('an amended arrival follows the same rules as a new one', async () => {
  const { id } = await createInState('approved', 'airport');
  const form = { arrivalDate: getRelativeDate(-2) };
  await assertFieldsRefused(services.simOperations.amend(operator, id, form), ['arrivalDate']);
});

test('a finished application cannot be amended', async () => {
  const { id } = await createInState('activated', 'airport');
  await assert.rejects(services.simOperations.amend(operator, id, {}), { code: 'illegal_move' });
});

test('the stored counts by state match the applications', async () => {
  await createInState('ready');
  const counted = db.selectFrom('simApplications').select(['state', db.fn.countAll().as('count')]);
  const stored = db.selectFrom('simStateCounts').selectAll().where('count', '<>', 0);
  assert.deepEqual(
    await stored.orderBy('state').execute(),
    await counted.groupBy('state').orderBy('state').execute(),
  );
});
