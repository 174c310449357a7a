import { expect, test } from './support/fixtures.js';
import { createMember } from '../support/accounts.js';
import { createEsimOrder } from '../support/records.js';

let member;

test.beforeEach(async ({ app, server }) => {
  member = await createMember(server);
  await app.signIn(member);
});

async function buyPackage(app) {
  await app.openTab('eSIM');
  await app.choose('5 GB 7 days');
  await app.tap('Buy for ₩12,900');
  await app.tapInSheet('Pay ₩12,900');
}

test('acceptance 7, eSIM purchase: the order is provisioned with a QR and an activation code', async ({
  app,
}) => {
  await buyPackage(app);
  await expect(app.page.getByRole('img', { name: 'eSIM QR code' })).toBeVisible();

  const [order] = (await member.get('/esim/orders')).body.items;
  expect(order.state).toBe('provisioned');
  await expect(app.findText(order.activationCode)).toBeVisible();
});

test('acceptance 8, usage display: 1,536 of 5,120 MB is 3.5 GB remaining and 30% used', async ({
  app,
  server,
}) => {
  await createEsimOrder(member);
  server.providers.esim.usage = async () => ({ usedMb: 1536, totalMb: 5120 });
  await app.open('esim/orders');

  await expect(app.findText('3.5 GB remaining')).toBeVisible();
  await expect(app.findText('30% used')).toBeVisible();
});

test('a decline keeps the payment sheet open', async ({ app, server }) => {
  server.providers.payments.pay = async () => ({ declined: true });
  await buyPackage(app);
  await expect(app.sheet.getByRole('alert')).toContainText('declined');
});

test('paying again after a lost reply and a restart makes one charge', async ({ app, server }) => {
  const loseReply = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await app.page.route('**/esim/orders', loseReply, { times: 1 });
  await buyPackage(app);
  await expect(app.sheet.getByRole('alert')).toContainText('could not reach');
  await app.open();
  await buyPackage(app);

  await expect(app.findText('Ready to install')).toBeVisible();
  expect(server.providers.payments.getCharges(member.id)).toHaveLength(1);
});

test('a provider failure after payment shows the refund', async ({ app, server }) => {
  server.providers.esim.provision = () => Promise.reject(new Error('Out of profiles'));
  await buyPackage(app);
  await expect(app.findText('₩12,900 refunded')).toBeVisible();
});

test('the install screen reopens offline, with the code kept out of the list cache', async ({
  app,
}) => {
  const { id, activationCode } = await createEsimOrder(member);
  const readListCache = () => app.page.evaluate(() => localStorage.getItem('account/queries'));
  await app.open('esim/orders');
  await expect.poll(readListCache).toContain(id);
  await app.setOffline(true);
  await app.tap('Install and QR code');

  await expect(app.findText(activationCode)).toBeVisible();
  expect(await readListCache()).not.toContain(activationCode);
});

test('a country is found by its unaccented name in another language', async ({ app, server }) => {
  const germanPackage = { id: 'de-5', countryCode: 'DE', dataGb: 5, days: 7, priceKrw: 15_000 };
  await server.db.insertInto('esimPackages').values(germanPackage).execute();
  await app.openTab('eSIM');
  await app.fill('Search for a country', 'duc');

  await expect(app.findHeading('Packages for Germany')).toBeVisible();
  await expect(app.findText('Japan')).toBeHidden();
});

test.describe('with a frequent sweep', () => {
  test.use({ serverOptions: { timings: { sweepIntervalMs: 2000 } } });

  test('an order cut off in mid-payment finishes by itself', async ({ app, server }) => {
    const { payments } = server.providers;
    const { pay } = payments;
    payments.pay = () => Promise.reject(new Error('Connection reset'));
    await buyPackage(app);
    await expect(app.findText('Checking payment')).toBeVisible();
    payments.pay = pay;

    await expect(app.findText('Ready to install')).toBeVisible();
  });
});

test.describe('with no providers', () => {
  test.use({ serverOptions: { providers: {} } });

  test('the shop says that buying is unavailable', async ({ app }) => {
    await app.openTab('eSIM');
    await expect(app.page.getByRole('alert')).toContainText('Buying eSIMs is unavailable');
    await expect(app.findButton(/^Buy/)).toBeHidden();
  });
});
