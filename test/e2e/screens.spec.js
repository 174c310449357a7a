import { signInToAdmin } from './support/admin-driver.js';
import { SPECIMEN_CARD_PATH } from './support/fake-camera.js';
import { expect } from './support/fixtures.js';
import { SCREENSHOT_DIRECTORY, test } from './support/sample-fixtures.js';
import { findAccessibilityViolations } from './support/screen-audit.js';
import { LANGUAGE_DETAILS } from '../../src/locales/index.js';
import { createOperator, findSignInCode } from '../support/accounts.js';
import { advanceSimApplication, getRelativeDate } from '../support/records.js';

// Vietnamese and Japanese have the longest labels, so they get the narrowest phone.
const WIDTH_BY_LANGUAGE = { en: 390, ko: 390, vi: 320, ja: 320, zh: 1280 };

async function findItem(account, listPath, predicate = Boolean) {
  return (await account.get(listPath)).body.items.find(predicate);
}

async function auditSignIn({ app, server, t, audit, auditPath, auditSheet }) {
  await auditPath('terms', 'terms');
  await auditPath('privacy', 'privacy');
  await auditPath('help', 'help');
  await auditPath('welcome', '');
  await auditSheet('language', t('language.change'));
  await app.fill(t('auth.email'), 'linh@example.com');
  await app.tap(t('auth.sendCode'));
  await app.fill(t('auth.code'), '4829');
  await audit('code');
  await app.fill(t('auth.code'), findSignInCode(server, 'linh@example.com'));
  await app.choose(t('onboarding.roleDetails.member'));
  await app.fill(t('profile.displayName'), 'Linh Nguyen');
  await audit('onboarding');
  await app.tap(t('onboarding.start'));
  await app.openTab(t('tabs.my'));
  await audit('my-new');
  await auditSheet('sign-out', t('my.signOut'));
  for (const screen of ['applications', 'chats', 'status', 'orders', 'posts', 'blocked']) {
    await auditPath(`empty-${screen}`, `my/${screen}`);
  }
  await auditPath('profile', 'my/profile');
  await auditPath('delete-account', 'delete-account');
  await auditSheet('delete-account-confirm', t('deletion.title'));
  await auditPath('error', `my/order/${crypto.randomUUID()}`);
  await app.setOffline(true);
  await app.openTab(t('tabs.community'));
  await audit('offline');
}

async function auditSim({ app, server, t, audit, auditSheet, signInAs }) {
  const member = await signInAs('member');
  await app.page.context().grantPermissions(['camera']);
  await app.openTab(t('tabs.sim'));
  for (const index of [2, 1, 0]) await app.page.getByRole('checkbox').nth(index).click();
  await app.findHeading(t('sim.plans.title')).scrollIntoViewIfNeeded();
  await audit('sim-plans');
  await auditSheet('sim-compare', t('sim.compare.action'));
  await app.tap(`${t('sim.plans.choose')}: Welcome 15`);
  await auditSheet('sim-consent', t('common.details'));
  await app.tap(t('common.continue'));
  await audit('sim-identity-errors');
  await app.page.getByRole('checkbox').click();
  await app.tap(t('sim.scan.useCamera'));
  await expect(app.findButton(t('sim.scan.shutter'))).toBeEnabled();
  await audit('sim-camera');
  await app.tap(t('common.back'));
  await app.pickFiles(t('sim.scan.usePhoto'), SPECIMEN_CARD_PATH);
  await expect(app.findText(t('sim.scan.titles.read'))).toBeVisible();
  await audit('sim-identity');
  await app.tap(t('common.continue'));
  await app.choose(t('sim.contact.abroad'));
  await app.fill(t('sim.contact.arrivalDate'), getRelativeDate(10));
  await app.fill(t('common.phone'), '+84 91 234 5678');
  await audit('sim-contact');
  await app.tap(t('common.continue'));
  await app.choose(t('sim.fulfilmentDetails.delivery'));
  await audit('sim-delivery');
  await app.choose(t('sim.fulfilmentDetails.airport'));
  await app.fill(t('sim.contact.arrivalTime'), '03:30');
  await app.choose(t('sim.pickup.terminal', { terminal: 2 }));
  await audit('sim-airport');
  await app.tap(t('common.continue'));
  await auditSheet('sim-payment', t('sim.review.continueToPayment'));
  await audit('sim-review');
  await app.tap(t('sim.review.continueToPayment'));
  await app.tapInSheet(/₩/);
  await expect(app.sheet).toBeHidden();
  await audit('sim-submitted');
  const application = await findItem(member, '/sim/applications');
  await advanceSimApplication(server, await createOperator(server), application, 'activated');
  await expect(app.findText(t('premium.grantedTitle'))).toBeVisible();
  await audit('sim-activated');
}

async function auditJobs({ t, audit, auditPath, auditSheet, signInAs }) {
  const member = await signInAs('member');
  await audit('jobs');
  await auditSheet('jobs-area', t('jobs.fields.area'));
  await auditSheet('jobs-pay', t('jobs.filters.pay'));
  await auditSheet('jobs-type', t('jobs.fields.jobType'));
  const fullJob = await findItem(member, '/jobs', ({ status }) => status === 'full');
  await auditPath('job-full', `jobs/job/${fullJob.id}`);
  const deliveryJob = await findItem(
    member,
    '/jobs?jobType=delivery',
    ({ status }) => status === 'open',
  );
  await auditPath('job-delivery', `jobs/job/${deliveryJob.id}`);
  await auditSheet('job-apply', t('apply.action'));
  await auditPath('applications', 'my/applications');
  await auditSheet('applications-withdraw', t('applications.withdraw'));
}

async function auditEmployer({ auditPath, signInAs }) {
  const employer = await signInAs('employer');
  await auditPath('employer-home', 'jobs');
  await auditPath('employer-my', 'my');
  await auditPath('employer-posts', 'my/job-posts');
  const job = await findItem(
    employer,
    '/me/jobs',
    ({ applicantCounts }) => applicantCounts.pending > 1,
  );
  await auditPath('employer-applicants', `my/job/${job.id}/applicants`);
  await auditPath('employer-form', `my/job/${job.id}/edit`);
  await auditPath('chats', 'my/chats');
  const chat = await findItem(employer, '/chats', ({ lastMessage }) => lastMessage?.seq > 2);
  await auditPath('chat', `my/chat/${chat.id}`);
}

async function auditCommunityAndEsim({ t, auditPath, auditSheet, signInAs }) {
  const member = await signInAs('premium');
  await auditPath('my', 'my');
  await auditPath('community', 'community');
  const post = await findItem(
    member,
    '/posts?board=lodging',
    ({ photoUrls }) => photoUrls.length > 2,
  );
  await auditPath('post', `community/post/${post.id}`);
  await auditSheet('post-report', t('moderation.report'));
  await auditPath('post-form', 'community/new-post?board=trade');
  await auditPath('esim-shop', 'esim');
  await auditSheet('esim-payment', /₩/);
  await auditPath('esim-orders', 'esim/orders');
  const order = await findItem(member, '/esim/orders', ({ state }) => state === 'provisioned');
  await auditPath('esim-install', `esim/order/${order.id}`);
}

for (const [language, defaultWidth] of Object.entries(WIDTH_BY_LANGUAGE)) {
  const width = Number(process.env.SCREEN_WIDTH ?? defaultWidth);

  test.describe(`screens in ${language} at ${width} points`, () => {
    test.use({
      language,
      locale: LANGUAGE_DETAILS[language].locale,
      viewport: { width, height: 844 },
      deviceScaleFactor: SCREENSHOT_DIRECTORY ? 2 : 1,
    });
    test.slow();

    test('sign-in, account and empty screens have no defects', auditSignIn);
    test('SIM screens have no defects', auditSim);
    test('job screens have no defects', auditJobs);
    test('employer and chat screens have no defects', auditEmployer);
    test('community and eSIM screens have no defects', auditCommunityAndEsim);
  });
}

test('every admin page passes axe', async ({ createApp, server }) => {
  const { page } = await signInToAdmin(
    await createApp({ viewport: { width: 1280, height: 800 } }),
    server,
  );
  const urls = await page
    .getByRole('navigation', { name: 'Main menu' })
    .getByRole('link')
    .evaluateAll((links) => links.map(({ href }) => href));

  expect(urls.length).toBeGreaterThan(5);
  for (const url of urls) {
    await page.goto(url);
    expect.soft(await findAccessibilityViolations(page), url).toEqual([]);
  }
});
