import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInOperator } from './browser.js';
import { setUpServer } from '../server/fixture.js';
import { createMember } from '../support/accounts.js';
import { buyEsim, createEsimOrder, createSimApplication } from '../support/records.js';

const server = await setUpServer();
const operator = await signInOperator(server);
const buyer = await createMember(server);
const order = await createEsimOrder(buyer);
await createEsimOrder(await createMember(server));

function failPaymentMethod(t, method) {
  t.mock.method(server.providers.payments, method, () => Promise.reject(new Error('Timeout')));
}

async function getPaymentRow({ email }) {
  return (await operator.get('/admin/payments')).getText(`tr:contains("${email}")`);
}

for (const [kind, q] of [
  ['e-mail address', buyer.email.toUpperCase()],
  ['ICCID', order.iccid.replace(/.{4}/g, '$& ')],
  ['id', order.id],
]) {
  test(`an eSIM order is found by its ${kind}`, async () => {
    const page = await operator.get(`/admin/esim-orders?${new URLSearchParams({ q })}`);
    assert.deepEqual(page.listTexts('td:first-child b'), [buyer.email]);
  });
}

test('the order list shows the ICCID but not the activation code', async () => {
  const { html } = await operator.get('/admin/esim-orders');
  assert.ok(html.includes(order.iccid));
  assert.ok(!html.includes(order.activationCode));
});

test('a settled payment is not listed as stuck', async () => {
  assert.equal(await getPaymentRow(buyer), '');
});

test('a charge with an unknown outcome is listed', async (t) => {
  failPaymentMethod(t, 'pay');
  const member = await createMember(server);
  await buyEsim(member);
  assert.match(await getPaymentRow(member), /^eSIM · ₩12,900 .* Payment result/);
});

test('a failing refund is listed', async (t) => {
  failPaymentMethod(t, 'refund');
  const member = await createMember(server);
  const { id } = await createSimApplication(member);
  await member.post(`/sim/applications/${id}/cancel`);
  assert.match(await getPaymentRow(member), /^SIM fee · ₩5,500 .* Refund/);
});
