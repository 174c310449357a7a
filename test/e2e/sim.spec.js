import { signInToAdmin } from './support/admin-driver.js';
import { expect, test } from './support/fixtures.js';
import {
  APPLICANT_NAME,
  completeStoreForm,
  enterContactAbroad,
  enterContactInKorea,
  enterPassport,
  enterResidenceCard,
  payFee,
  startApplication,
} from './support/sim-steps.js';
import { DAY_MS } from '../../domain/dates.js';
import { createMember, createOperator } from '../support/accounts.js';
import { advanceSimApplication, createSimApplication } from '../support/records.js';

let member;

test.beforeEach(async ({ app, server }) => {
  member = await createMember(server);
  await app.signIn(member);
});

async function approveInAdmin({ app, createApp, server }) {
  await expect(app.findHeading('Application received')).toBeVisible();
  const admin = await signInToAdmin(
    await createApp({ viewport: { width: 1280, height: 800 } }),
    server,
  );
  await admin.openApplication(APPLICANT_NAME);
  await admin.tap('Approve');
  return admin;
}

test('acceptance 6, activation grants Premium: store pickup from the form to the badge', async ({
  app,
  createApp,
  server,
}) => {
  await completeStoreForm(app);
  await payFee(app);
  const admin = await approveInAdmin({ app, createApp, server });
  await admin.tap('Mark as ready');
  await expect(app.findHeading('Your SIM is ready')).toBeVisible();
  await app.openTab('My');
  await expect(app.findText('Premium')).toBeHidden();
  await admin.activateSim();

  await expect(app.findText('Premium')).toBeVisible();
});

test('airport pickup with a passport goes from the form to Premium', async ({
  app,
  createApp,
  server,
}) => {
  await startApplication(app);
  await enterPassport(app);
  await enterContactAbroad(app);
  await app.choose('Airport pickup');
  await app.fill('Time in Korea', '14:30');
  await app.tap('Continue');
  await payFee(app);
  await expect(app.findHeading('Incheon Airport · Terminal 2')).toBeVisible();
  const admin = await approveInAdmin({ app, createApp, server });
  await admin.tap('Mark as ready');
  await admin.activateSim();

  await expect(app.findText('You are now Premium')).toBeVisible();
});

test('delivery goes from the form to Premium', async ({ app, createApp, server }) => {
  await startApplication(app);
  await enterResidenceCard(app);
  await enterContactInKorea(app);
  await app.choose('Delivery');
  await app.fill('Postcode', '０４０５０');
  await app.fill('Street address', '160 Yanghwa-ro, Mapo-gu');
  await app.tap('Continue');
  await payFee(app);
  const admin = await approveInAdmin({ app, createApp, server });
  await admin.fill('Courier', 'Hanbit Express');
  await admin.fill('Tracking number', '6889-0000-1234');
  await admin.tap('Mark as shipped');
  await expect(app.findText('6889-0000-1234')).toBeVisible();
  await app.tap('I have received my SIM');
  await expect(app.findText(/will now activate your line/)).toBeVisible();
  await admin.activateSim();

  await expect(app.findText('You are now Premium')).toBeVisible();
});

test('an arrival outside the desk hours gets a warning', async ({ app }) => {
  await startApplication(app);
  await enterPassport(app);
  await enterContactAbroad(app);
  await app.choose('Airport pickup');
  await app.fill('Time in Korea', '03:10');

  await expect(app.page.getByRole('alert')).toContainText('07:00–22:00');
});

test('going back, even to another plan, keeps what was typed', async ({ app }) => {
  await completeStoreForm(app);
  await app.tap('Previous');
  await app.tap('Back');
  await expect(app.findField('Phone number')).toHaveValue('010 2345 6789');
  await app.tap('Back');
  await app.findField('Full name').waitFor();
  await app.tap('Back');
  await app.tap('Choose: Light 15');

  await expect(app.findField('Full name')).toHaveValue(APPLICANT_NAME);
});

test('a declined fee keeps the form, and paying again succeeds', async ({ app, server }) => {
  const { payments } = server.providers;
  const { pay } = payments;
  payments.pay = async () => ({ declined: true });
  await completeStoreForm(app);
  await payFee(app);
  await expect(app.sheet.getByRole('alert')).toContainText('declined');
  payments.pay = pay;
  await app.tapInSheet('Pay ₩5,500');

  await expect(app.findText('₩5,500 paid')).toBeVisible();
});

test('a fee changed in mid-form is shown again before any charge', async ({ app, server }) => {
  await completeStoreForm(app);
  await server.db
    .updateTable('plans')
    .set({ activationFeeKrw: 7700 })
    .where('id', '=', 'paid')
    .execute();
  await payFee(app);

  await expect(app.findButton('Pay ₩7,700')).toBeVisible();
  expect(server.providers.payments.getCharges(member.id)).toEqual([]);
});

test('a field that the server refuses reopens its step', async ({ app, server }) => {
  await completeStoreForm(app);
  await server.db
    .updateTable('pickupPoints')
    .set({ active: false })
    .where('id', '=', 'hongdae')
    .execute();
  await payFee(app);

  await expect(app.findHeading('How will you get it?')).toBeVisible();
  await expect(app.sheet).toBeHidden();
  await expect(app.page.getByRole('alert')).toContainText('no longer');
});

test('cancelling refunds the fee', async ({ app }) => {
  await createSimApplication(member);
  await app.open('sim/status');
  await app.tap('Cancel application');
  await app.tapInSheet('Cancel application');

  await expect(app.findText('₩5,500 refunded')).toBeVisible();
});

test('applying again after a rejection prefills everything but the number', async ({
  app,
  server,
}) => {
  const { id } = await createSimApplication(member);
  const move = { to: 'rejected', reason: 'The card has expired' };
  await server.services.simOperations.move(await createOperator(server), id, move);
  await app.open('sim/status');
  await expect(app.findText(move.reason)).toBeVisible();
  await app.tap('Apply again');

  await expect(app.findField('Full name')).toHaveValue(APPLICANT_NAME);
  await expect(app.findField('Residence card number')).toHaveValue('');
});

test('the pickup ticket opens after a cold start with no server, weeks later', async ({ app }) => {
  const { pickupCode } = await createSimApplication(member, { fulfilment: 'airport' });
  await expect.poll(app.readStorage).toContain(pickupCode);
  // A phone has the app installed, so only the app's own files stay reachable.
  await app.page.route(
    (url) => !url.pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
  await app.page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await app.page.clock.setSystemTime(Date.now() + 40 * DAY_MS);
  await app.open('sim');
  await app.findCard('SIM status').click();

  await expect(app.findText('Offline')).toBeVisible();
  await expect(app.findText(pickupCode)).toBeVisible();
  await expect(app.page.getByRole('img', { name: 'Pickup QR code' })).toBeVisible();
});

test.describe('with a slow payment provider', () => {
  test.use({ serverOptions: { timings: { purchaseWaitMs: 1, providerTimeoutMs: 60_000 } } });

  test('a fee that is declined later still keeps the form', async ({ app, server }) => {
    server.providers.payments.pay = async () => {
      await app.findHeading('Checking your payment').waitFor();
      return { declined: true };
    };
    await completeStoreForm(app);
    await payFee(app);
    await app.tap('See SIM plans');
    await app.tap('Choose: Welcome 15');

    await expect(app.findField('Full name')).toHaveValue(APPLICANT_NAME);
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('the birth date does not move by a day', async ({ app }) => {
    await completeStoreForm(app);
    await expect(app.findText('1 Mar 2001')).toBeVisible();
  });
});

test.describe('with no providers', () => {
  test.use({ serverOptions: { providers: {} } });

  test('a plan with a fee is unavailable', async ({ app }) => {
    await app.openTab('SIM');
    await expect(app.findButton('Unavailable: Welcome 15')).toBeDisabled();
  });

  test('a plan without a fee reaches Premium', async ({ app, server }) => {
    await completeStoreForm(app, 'Light 15');
    await app.tap('Submit application');
    await expect(app.findHeading('Application received')).toBeVisible();
    const [application] = (await member.get('/sim/applications')).body.items;
    await advanceSimApplication(server, await createOperator(server), application, 'activated');

    await expect(app.findText('You are now Premium')).toBeVisible();
  });
});
