import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  expectError,
  failCalls,
  getIds,
  getItems,
  holdCalls,
  listRefundCounts,
  setUpServer,
  sweepPaymentsAfter,
  waitForMail,
} from './fixture.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/dates.js';
import { createMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import { buyEsim, createEsimOrder } from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const timings = { providerTimeoutMs: 50, usageTimeoutMs: 50, sweepIntervalMs: HOUR_MS };
const server = await setUpServer({ timings });
const { esim, payments } = server.providers;

await server.db
  .insertInto('esimPackages')
  .values([
    { id: 'jp-1', countryCode: 'JP', dataGb: 0.5, days: 3, priceKrw: 3900 },
    { id: 'de-3', countryCode: 'DE', dataGb: 3, days: 7, priceKrw: 9900 },
    { id: 'fr-3', countryCode: 'FR', dataGb: 3, days: 7, priceKrw: 9900, active: false },
  ])
  .execute();

async function getOnlyOrder(member) {
  const orders = await getItems(member, '/esim/orders');
  assert.equal(orders.length, 1);
  return orders[0];
}

async function getStates(member) {
  const { state, paymentState } = await getOnlyOrder(member);
  return [state, paymentState];
}

async function createBuyer(expectedStatus = 201) {
  const member = await createMember(server);
  return { ...member, order: await expectStatus(expectedStatus, buyEsim(member)) };
}

function reportUsage(context, usedMb) {
  return context.mock.method(esim, 'usage', async () => ({ usedMb, totalMb: 5120 })).mock;
}

test('countries are listed by sales, with their lowest price', async () => {
  assert.deepEqual(await getItems(await createBuyer(), '/esim/countries'), [
    { countryCode: 'JP', minPriceKrw: 3900 },
    { countryCode: 'DE', minPriceKrw: 9900 },
  ]);
});

test("a country's packages are listed smallest first", async () => {
  const packages = await getItems(await createMember(server), '/esim/packages?countryCode=jp');
  assert.deepEqual(getIds(packages), ['jp-1', 'jp-5']);
});

test("a purchase passes on the provider's code untouched", async (context) => {
  const issued = { iccid: '08982000000000000001', activationCode: 'LPA:1$smdp.example.com$a-B$$1' };
  context.mock.method(esim, 'provision', async () => issued);
  const { state, iccid, activationCode, totalMb } = await createEsimOrder(
    await createMember(server),
  );
  assert.deepEqual(
    { state, iccid, activationCode, totalMb },
    { ...issued, state: 'provisioned', totalMb: 5120 },
  );
});

test('twenty parallel buys with one key give one order and one charge', async () => {
  const member = await createMember(server);
  await runInParallel(20, () => expectStatus(201, buyEsim(member, {}, 'key')));
  assert.deepEqual(await getStates(member), ['provisioned', 'paid']);
  assert.deepEqual(listRefundCounts(server.providers, member), [0]);
});

test('a changed price is refused', async () => {
  const member = await createMember(server);
  await expectError('price_changed', buyEsim(member, { expectedPriceKrw: 9900 }));
});

test('a decline leaves no order', async (context) => {
  const member = await createMember(server);
  context.mock.method(payments, 'pay', async () => ({ declined: true }));
  await expectError('payment_declined', buyEsim(member));
  assert.deepEqual(await getItems(member, '/esim/orders'), []);
});

test('a provider failure after payment fails the order, refunds it and says so', async (context) => {
  failCalls(context, esim, 'provision');
  const buyer = await createBuyer();
  assert.deepEqual([buyer.order.state, buyer.order.paymentState], ['failed', 'refunded']);
  assert.deepEqual(listRefundCounts(server.providers, buyer), [1]);
  await waitForMail(server, buyer, /could not issue your eSIM/);
});

test('a provisioning timeout is retried rather than refunded', async (context) => {
  const { release } = holdCalls(context, esim, 'provision');
  const buyer = await createBuyer(202);
  release();
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.deepEqual(await getStates(buyer), ['provisioned', 'paid']);
});

test('an eSIM still unknown after 15 minutes fails and is refunded', async (context) => {
  holdCalls(context, esim, 'provision');
  const buyer = await createBuyer(202);
  await sweepPaymentsAfter(server, 14 * MINUTE_MS);
  assert.deepEqual(await getStates(buyer), ['paid', 'paid']);
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.deepEqual(await getStates(buyer), ['failed', 'refunded']);
});

test('a charge that succeeds after its order has failed is refunded', async (context) => {
  failCalls(context, payments, 'pay', 2);
  const buyer = await createBuyer(202);
  await sweepPaymentsAfter(server, 15 * MINUTE_MS);
  assert.deepEqual(await getStates(buyer), ['failed', 'pending']);
  await sweepPaymentsAfter(server, MINUTE_MS);
  assert.deepEqual(await getStates(buyer), ['failed', 'refunded']);
});

test('the user confirms installation', async () => {
  const buyer = await createBuyer();
  await expectStatus(200, buyer.post(`/esim/orders/${buyer.order.id}/installed`));
  const { state, expiresAt } = await getOnlyOrder(buyer);
  assert.deepEqual([state, expiresAt], ['installed', null]);
});

test('a failed order cannot be marked installed', async (context) => {
  failCalls(context, esim, 'provision');
  const buyer = await createBuyer();
  await expectError('illegal_move', buyer.post(`/esim/orders/${buyer.order.id}/installed`));
});

test('the first usage seen activates the order and starts its days', async (context) => {
  const buyer = await createBuyer();
  reportUsage(context, 1536);
  const { state, usedMb, expiresAt, usageCheckedAt } = await getOnlyOrder(buyer);
  assert.deepEqual([state, usedMb], ['active', 1536]);
  assert.equal(Date.parse(expiresAt) - Date.parse(usageCheckedAt), 7 * DAY_MS);
});

test('later usage does not extend the days, after which the order expires', async (context) => {
  const buyer = await createBuyer();
  reportUsage(context, 10);
  const states = [];
  for (const dayCount of [0, 6, 1]) {
    server.clock.advance(dayCount * DAY_MS);
    states.push((await getOnlyOrder(buyer)).state);
  }
  assert.deepEqual(states, ['active', 'active', 'expired']);
});

test('a refresh that times out keeps the old figures and their time', async (context) => {
  const buyer = await createBuyer();
  const usageMock = reportUsage(context, 1536);
  const refreshed = await getOnlyOrder(buyer);
  usageMock.mockImplementation(() => new Promise(() => {}));
  assert.deepEqual(await getOnlyOrder(buyer), refreshed);
});
