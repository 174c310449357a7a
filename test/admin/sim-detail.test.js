import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInOperator } from './browser.js';
import { setUpServer } from '../server/fixture.js';
import { createMember } from '../support/accounts.js';
import {
  buildSimInput,
  createSimApplication,
  getRelativeDate,
  SIM_MOVE_DETAILS,
} from '../support/records.js';
import { waitUntil } from '../support/wait.js';

const server = await setUpServer();
const operator = await signInOperator(server);
const { idNumber } = buildSimInput();

async function setUpApplication({ fulfilment, moves = [] } = {}) {
  const member = await createMember(server);
  const { id } = await createSimApplication(member, { fulfilment });
  const path = `/admin/sim/${id}`;
  for (const to of moves) await operator.submit(`${path}/move`, { ...SIM_MOVE_DETAILS, to });
  const getApplication = async () => (await member.get(`/sim/applications/${id}`)).body;
  return { member, id, path, getApplication };
}

test('the pane masks the ID number', async () => {
  const { path } = await setUpApplication();
  const page = await operator.get(path);
  assert.match(page.getText('.reveal'), /^010301-8•{6}/);
  assert.ok(!page.html.includes(idNumber));
});

test('revealing shows the ID number on a page that is not cached', async () => {
  const { path } = await setUpApplication();
  const page = await operator.post(`${path}/reveal`);
  assert.ok(page.getText('.pane').includes(idNumber));
  assert.equal(page.headers.get('cache-control'), 'no-store');
});

test('the history names the operator who moved the application or revealed its number', async () => {
  const { path } = await setUpApplication({ moves: ['approved'] });
  await operator.post(`${path}/reveal`);
  const page = await operator.get(path);
  assert.deepEqual(page.listTexts('.history b'), ['Submitted', 'Approved', 'ID number revealed']);
  const operatorEmails = page.listTexts('.history small').map((text) => text.split(' · ')[1]);
  assert.deepEqual(operatorEmails, [undefined, operator.email, operator.email]);
});

for (const [fulfilment, moves, expectedMoves] of [
  ['store', [], ['approved', 'rejected']],
  ['airport', ['approved'], ['ready', 'cancelled']],
  ['delivery', ['approved'], ['shipped', 'cancelled']],
  ['store', ['approved', 'ready'], ['activated', 'cancelled']],
  ['delivery', ['approved', 'shipped', 'activated'], ['cancelled']],
  ['store', ['rejected'], []],
]) {
  test(`after [${moves}], a ${fulfilment} application offers [${expectedMoves}]`, async () => {
    const { path } = await setUpApplication({ fulfilment, moves });
    const { $ } = await operator.get(path);
    assert.deepEqual(
      $('[name=to]')
        .toArray()
        .map(({ attribs }) => attribs.value),
      expectedMoves,
    );
  });
}

test('activation asks for the SIM number and a confirmation', async () => {
  const { path } = await setUpApplication({ moves: ['approved', 'ready'] });
  const form = (await operator.get(path)).$('form:has([name=to][value=activated])');
  assert.equal(form.find('[name=simNumber][required], [type=checkbox][required]').length, 2);
});

test('shipping without a tracking number is refused, and the courier is kept', async () => {
  const { path } = await setUpApplication({ fulfilment: 'delivery', moves: ['approved'] });
  const page = await operator.post(`${path}/move`, { to: 'shipped', courier: 'Parang Express' });
  assert.equal(page.status, 422);
  assert.deepEqual(page.listInvalidFields(), ['trackingNo']);
  assert.equal(page.getValue('courier'), 'Parang Express');
});

test('a rejection without a reason reopens its form', async () => {
  const { path } = await setUpApplication();
  const page = await operator.post(`${path}/move`, { to: 'rejected', reason: ' ' });
  assert.equal(page.$('details[open] [name=reason]').attr('aria-invalid'), 'true');
});

test('a cancelled application shows its refund', async () => {
  const { path, getApplication } = await setUpApplication({ moves: ['approved', 'cancelled'] });
  await waitUntil(async () => (await getApplication()).paymentState === 'refunded');
  assert.equal((await operator.get(path)).getText('[data-payment]'), '₩5,500 refunded');
});

test('of two operators moving one application, one wins and the other is told', async () => {
  const { path } = await setUpApplication({ moves: ['approved'] });
  const colleague = await signInOperator(server);
  const pages = await Promise.all([
    operator.post(`${path}/move`, { from: 'approved', to: 'ready' }),
    colleague.post(`${path}/move`, { from: 'approved', to: 'cancelled', reason: 'Duplicate' }),
  ]);
  assert.deepEqual(pages.map(({ status }) => status).sort(), [303, 422]);
  const refusedPage = pages.find(({ status }) => status === 422);
  assert.match(refusedPage.getText('[role=alert]'), /status has changed/);
});

test('an operator amends the arrival', async () => {
  const { path, getApplication } = await setUpApplication({ fulfilment: 'airport' });
  const arrival = { arrivalDate: getRelativeDate(12), arrivalTime: '09:45' };
  await operator.submit(`${path}/amend`, { pickupPointId: 'icn-2', ...arrival });
  const { arrivalDate, arrivalTime } = await getApplication();
  assert.deepEqual({ arrivalDate, arrivalTime }, arrival);
});

test('an operator amends the address', async () => {
  const { path, getApplication } = await setUpApplication({ fulfilment: 'delivery' });
  await operator.submit(`${path}/amend`, {
    'delivery.postcode': '48303',
    'delivery.street': '12 Gwangan-ro, Busan',
    'delivery.unit': '',
    arrivalDate: '',
  });
  assert.equal((await getApplication()).deliveryAddress, '12 Gwangan-ro, Busan (48303)');
});

test('an address outside Korea is refused beside its field', async () => {
  const { path } = await setUpApplication({ fulfilment: 'delivery' });
  const form = { 'delivery.postcode': '48303', 'delivery.street': '10 Downing Street, London' };
  const page = await operator.post(`${path}/amend`, form);
  assert.deepEqual(page.listInvalidFields(), ['delivery.street']);
  assert.equal(page.getValue('delivery.street'), form['delivery.street']);
});

test('a SIM that the member has received is flagged in the queue', async () => {
  const moves = ['approved', 'shipped'];
  const { member, id, path } = await setUpApplication({ fulfilment: 'delivery', moves });
  await member.post(`/sim/applications/${id}/received`);
  assert.equal((await operator.get(path)).getText('tr[aria-current=true] .flag'), 'Received');
});

for (const fulfilment of ['store', 'airport', 'delivery']) {
  test(`the ${fulfilment} application of a deleted account shows no identity`, async () => {
    const { member, path } = await setUpApplication({ fulfilment });
    await member.delete('/me');
    const page = await operator.get(path);
    assert.equal(page.getText('#pane-title'), 'Deleted account');
    assert.doesNotMatch(page.getText('.pane, tr[aria-current=true]'), /Identity|null|undefined/);
  });
}
