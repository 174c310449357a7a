import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInOperator } from './browser.js';
import { createMember } from '../support/accounts.js';
import { CATALOGUE, createSimApplication } from '../support/records.js';
import { startTestServer } from '../support/server.js';

const OPEN_STEP_TITLES = 'li:has([aria-label="Needs attention"]) b';

async function startEmptyServer(t) {
  const server = await startTestServer({ providers: {} });
  t.after(server.close);
  return server;
}

test('a new installation opens on a checklist of what is missing', async (t) => {
  const server = await startEmptyServer(t);
  server.clock.setTime('2027-06-01T00:00:00Z');
  const operator = await signInOperator(server);
  const page = await operator.get((await operator.get('/admin')).location);
  assert.deepEqual(page.listTexts(OPEN_STEP_TITLES), [
    'Carriers',
    'Plans',
    'Pickup points',
    'eSIM packages',
    'Payment provider',
    'eSIM provider',
    'Translation provider',
  ]);
});

test('the checklist flags a Seoul year that has no minimum wage', async (t) => {
  const server = await startEmptyServer(t);
  server.clock.setTime('2089-12-31T15:00:00Z');
  const page = await (await signInOperator(server)).get('/admin/setup');
  assert.ok(page.listTexts(OPEN_STEP_TITLES).includes('Minimum wage for 2090'));
});

test('forms alone take an empty database to an activated SIM', async (t) => {
  const server = await startEmptyServer(t);
  const operator = await signInOperator(server);
  await operator.submit('/admin/carriers', CATALOGUE.carriers[0]);
  await operator.submit('/admin/plans', { ...CATALOGUE.plans[0], active: 'on' });
  await operator.submit('/admin/pickup-points', { ...CATALOGUE.pickupPoints[0], active: 'on' });
  assert.equal((await operator.get('/admin')).location, '/admin/sim');

  const member = await createMember(server);
  const { id } = await createSimApplication(member, { planId: 'free', expectedFeeKrw: 0 });
  await operator.submit(`/admin/sim/${id}/move`, { to: 'approved' });
  await operator.submit(`/admin/sim/${id}/move`, { to: 'ready' });
  await operator.submit(`/admin/sim/${id}/move`, { to: 'activated', simNumber: '010 5550 4827' });

  assert.equal((await member.get('/me')).body.isPremium, true);
});
