import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { failCalls, getItems, getRecord, listRefundCounts } from './fixture.js';
import { createDeployment } from './process-fixture.js';
import { createProviderDoubles } from '../doubles/providers.js';
import { createMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import {
  buyEsim,
  createSimApplication,
  insertCatalogue,
  submitSimApplication,
} from '../support/records.js';
import { waitUntil } from '../support/wait.js';

const providers = createProviderDoubles();
const deployment = await createDeployment();
after(() => deployment.close());

// Clients read `url` on each request, so they follow the server across restarts.
const server = await deployment.startProcess({ providers });
await insertCatalogue(deployment);

/** Runs `sendRequest`, kills the server before or after the provider acts, and restarts it. */
async function crashDuringCall(context, { provider, method, moment }, sendRequest) {
  const callProvider = provider[method];
  let isKilled = false;
  async function killServer(...parameters) {
    if (moment === 'after') await callProvider(...parameters);
    await server.stop('SIGKILL');
    isKilled = true;
  }
  context.mock.method(provider, method, killServer, { times: 1 });

  await Promise.allSettled([sendRequest()]);
  await waitUntil(() => isKilled);
  Object.assign(server, await deployment.startProcess({ providers }));
}

async function waitForOnlyRecord(member, path, isSettled) {
  await waitUntil(async () => (await getItems(member, path)).some(isSettled));
  const records = await getItems(member, path);
  assert.equal(records.length, 1);
  return records[0];
}

const isRefunded = ({ paymentState }) => paymentState === 'refunded';

for (const moment of ['before', 'after']) {
  const payCall = { provider: providers.payments, method: 'pay', moment };
  const refundCall = { provider: providers.payments, method: 'refund', moment };
  const provisionCall = { provider: providers.esim, method: 'provision', moment };

  test(`a kill ${moment} pay ends in one charge and one SIM application`, async (context) => {
    const member = await createMember(server);
    const submit = () => submitSimApplication(member, {}, 'first-try');
    await crashDuringCall(context, payCall, submit);

    const isSubmitted = ({ state }) => state === 'submitted';
    const application = await waitForOnlyRecord(member, '/sim/applications', isSubmitted);
    assert.deepEqual(await expectStatus(201, submit()), application);
    assert.deepEqual(listRefundCounts(providers, member), [0]);
  });

  test(`a kill ${moment} refund still refunds a cancelled SIM fee once`, async (context) => {
    const member = await createMember(server);
    const path = `/sim/applications/${(await createSimApplication(member)).id}`;
    await crashDuringCall(context, refundCall, () => member.post(`${path}/cancel`));

    await waitUntil(async () => isRefunded(await getRecord(member, path)));
    assert.deepEqual(listRefundCounts(providers, member), [1]);
  });

  for (const call of [payCall, provisionCall]) {
    test(`a kill ${moment} ${call.method} ends in one charge and one eSIM`, async (context) => {
      const member = await createMember(server);
      const initialEsimCount = providers.esim.getEsimCount();
      await crashDuringCall(context, call, () => buyEsim(member));

      await waitForOnlyRecord(member, '/esim/orders', ({ state }) => state === 'provisioned');
      assert.deepEqual(listRefundCounts(providers, member), [0]);
      assert.equal(providers.esim.getEsimCount(), initialEsimCount + 1);
    });
  }

  test(`a kill ${moment} refund still refunds a failed eSIM once`, async (context) => {
    const member = await createMember(server);
    failCalls(context, providers.esim, 'provision');
    await crashDuringCall(context, refundCall, () => buyEsim(member));

    const order = await waitForOnlyRecord(member, '/esim/orders', isRefunded);
    assert.equal(order.state, 'failed');
    assert.deepEqual(listRefundCounts(providers, member), [1]);
  });
}
