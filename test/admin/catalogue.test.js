import assert from 'node:assert/strict';
import { test } from 'node:test';

import { signInOperator } from './browser.js';
import { setUpServer } from '../server/fixture.js';
import { createMember } from '../support/accounts.js';
import { CATALOGUE } from '../support/records.js';

const server = await setUpServer();
const operator = await signInOperator(server);
const member = await createMember(server);

const PLAN_FORM = { ...CATALOGUE.plans[1], passportOk: 'on', active: 'on' };

function getRecord(table, id) {
  return server.db.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
}

for (const [path, table] of [
  ['carriers', 'carriers'],
  ['plans', 'plans'],
  ['pickup-points', 'pickupPoints'],
  ['esim-packages', 'esimPackages'],
]) {
  test(`saving the edit form of ${path} untouched changes nothing`, async () => {
    const { id } = CATALOGUE[table].at(-1);
    const expectedRecord = await getRecord(table, id);
    const form = (await operator.get(`/admin/${path}/${id}`)).$('form.pane');
    const fields = form.serializeArray().map(({ name, value }) => [name, value]);
    await operator.submit(form.attr('action'), Object.fromEntries(fields));
    assert.deepEqual(await getRecord(table, id), expectedRecord);
  });
}

test('a new package is on sale at once', async () => {
  const esimPackage = { id: 'vn-half', countryCode: 'VN', dataGb: 0.5, days: 3, priceKrw: 2900 };
  await operator.submit('/admin/esim-packages', { ...esimPackage, active: 'on' });
  assert.deepEqual((await member.get('/esim/packages?countryCode=VN')).body.items, [esimPackage]);
});

test('clearing the checkbox withdraws a plan from the app', async () => {
  const { active, ...form } = { ...PLAN_FORM, id: 'withdrawn' };
  const isListed = async () =>
    (await member.get('/sim/plans')).body.items.some(({ id }) => id === form.id);
  await operator.submit('/admin/plans', { ...form, active });
  assert.equal(await isListed(), true);
  await operator.submit('/admin/plans', form);
  assert.equal(await isListed(), false);
});

for (const [field, typedValue, expectedValue] of [
  ['monthlyKrw', '２９，７００', 29_700],
  ['monthlyKrw', '₩29,700', 29_700],
  ['dataGb', '1,5', 1.5],
  ['dataGb', '15 GB', 15],
  ['dataGb', '−1', -1],
  ['dataGb', 'Unlimited', -1],
  ['voiceMin', '무제한', -1],
]) {
  test(`${field} typed as "${typedValue}" is stored as ${expectedValue}`, async () => {
    await operator.submit('/admin/plans', { ...PLAN_FORM, id: 'typed', [field]: typedValue });
    assert.equal((await getRecord('plans', 'typed'))[field], expectedValue);
  });
}

for (const [field, typedValue] of [
  ['id', 'two words'],
  ['monthlyKrw', '-5'],
  ['monthlyKrw', '99999999999'],
  ['dataGb', '-2'],
  ['dataGb', ''],
  ['voiceMin', '1.5'],
]) {
  test(`${field} typed as "${typedValue}" is refused, and the form is kept`, async () => {
    const page = await operator.post('/admin/plans', { ...PLAN_FORM, [field]: typedValue });
    assert.equal(page.status, 422);
    assert.deepEqual(page.listInvalidFields(), [field]);
    assert.deepEqual([field, 'name', 'carrierId'].map(page.getValue), [
      typedValue,
      'Welcome 15',
      'nuri',
    ]);
    assert.equal(page.$('[type=checkbox]:checked').length, 2);
  });
}

test('a plan needs an existing carrier', async () => {
  const page = await operator.post('/admin/plans', { ...PLAN_FORM, carrierId: 'unknown' });
  assert.deepEqual(page.listInvalidFields(), ['carrierId']);
});

test('the form for a new record does not overwrite another with the same id', async () => {
  const page = await operator.post('/admin/carriers', {
    mode: 'create',
    id: 'nuri',
    name: 'Other',
  });
  assert.match(page.getText('#id-note'), /already in use/);
  assert.equal((await getRecord('carriers', 'nuri')).name, 'Nuri Mobile');
});

test('packages are found by the name of their country', async () => {
  const page = await operator.get('/admin/esim-packages?q=japan');
  assert.deepEqual(page.listTexts('tbody small'), ['jp-5']);
});
