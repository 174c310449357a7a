import { expect, test } from './support/fixtures.js';
import { createFullJob, hireNewMember, submitJobApplication } from './support/jobs.js';
import { completeStoreForm, payFee } from './support/sim-steps.js';
import {
  createEmployer,
  createMember,
  createOperator,
  createPremiumMember,
} from '../support/accounts.js';
import {
  advanceSimApplication,
  createApplication,
  createJob,
  createSimApplication,
} from '../support/records.js';

let employer;
let member;

test.beforeEach(async ({ server }) => {
  employer = await createEmployer(server);
  member = await createMember(server);
});

test('acceptance 1, full post, non-Premium: Apply is disabled and labelled Full', async ({
  app,
  server,
}) => {
  await createFullJob(server, employer);
  await app.signIn(member);
  await app.findCard('Weekend barista').click();

  await expect(app.findButton('Full')).toBeDisabled();
});

test('acceptance 2, full post, Premium: the application is submitted with viaPremium', async ({
  app,
  server,
}) => {
  const job = await createFullJob(server, employer);
  const premiumMember = await createPremiumMember(server);
  await app.signIn(premiumMember, `jobs/job/${job.id}`);
  await submitJobApplication(app);

  await expect(app.findHeading('Applications')).toBeVisible();
  const { items } = (await premiumMember.get('/applications')).body;
  expect(items).toMatchObject([{ state: 'submitted', viaPremium: true }]);
});

test('acceptance 11, offline apply: a message shows and nothing is saved, even later', async ({
  app,
}) => {
  const job = await createJob(employer);
  await app.signIn(member, `jobs/job/${job.id}`);
  await app.findButton('Apply').waitFor();
  await app.setOffline(true);
  await app.tap('Apply');
  await expect(app.findText('An internet connection is needed for this.')).toBeVisible();

  const refetch = app.page.waitForResponse(`**/jobs/${job.id}`);
  await app.setOffline(false);
  await refetch;
  expect((await member.get('/applications')).body.items).toEqual([]);
});

test('a locked full post unlocks on SIM activation, and the member is hired', async ({
  app,
  createApp,
  server,
}) => {
  const job = await createFullJob(server, employer);
  await app.signIn(member, `jobs/job/${job.id}`);
  await app.tap('See SIM plans');
  await completeStoreForm(app);
  await payFee(app);
  await expect(app.findHeading('Application received')).toBeVisible();
  await app.openTab('Jobs');
  await expect(app.findButton('Track my SIM')).toBeVisible();
  const [simApplication] = (await member.get('/sim/applications')).body.items;
  await advanceSimApplication(server, await createOperator(server), simApplication, 'activated');
  await submitJobApplication(app);

  const employerApp = await createApp();
  await employerApp.signIn(employer, `my/job/${job.id}/applicants`);
  await expect(employerApp.findText('Premium')).toBeVisible();
  await employerApp.tap('Accept');
  await employerApp.tapInSheet('Accept');

  await expect(employerApp.findText(/3 of 3 filled/)).toBeVisible();
  await expect(app.findText('Accepted')).toBeVisible();
});

test('a post that fills while the form is open says so and keeps the text', async ({
  app,
  server,
}) => {
  const job = await createJob(employer);
  await app.signIn(member, `jobs/job/${job.id}`);
  await app.tap('Apply');
  await app.fill('Message to the employer', 'Hello!');
  await hireNewMember(server, employer, job);
  await app.tapInSheet('Apply');

  await expect(app.sheet.getByRole('alert')).toHaveText(/This post is full/);
  await expect(app.findField('Message to the employer')).toHaveValue('Hello!');
});

test('sharing a phone number prefills it from the SIM application', async ({ app }) => {
  await createSimApplication(member);
  const job = await createJob(employer);
  await app.signIn(member, `jobs/job/${job.id}`);
  await app.tap('Apply');
  await app.sheet.getByRole('switch').click();

  await expect(app.findField('Phone number')).toHaveValue('+84 912 345 678');
});

test('a withdrawn application allows applying again', async ({ app }) => {
  await createApplication(member, await createJob(employer));
  await app.signIn(member, 'my/applications');
  await app.tap('Withdraw');
  await app.tapInSheet('Withdraw');
  await app.findCard('Withdrawn').click();
  await submitJobApplication(app);

  await expect(app.findCard('Submitted')).toBeVisible();
});

test.describe('filters', () => {
  test.beforeEach(async ({ app }) => {
    await createJob(employer, { title: 'Mapo barista' });
    await createJob(employer, { title: 'Busan cook', area: 'busan' });
    await app.signIn(member);
    await app.tap('Area');
  });

  test('an area chosen from the list with location denied survives a restart', async ({ app }) => {
    await app.page.context().grantPermissions([]);
    await app.tap('Near me');
    await expect(app.sheet.getByRole('alert')).toContainText('Location access is off');
    await app.fill('Search for an area', '부산');
    await app.sheet.getByRole('checkbox', { name: 'Busan' }).click();
    await app.open();

    await expect(app.findText('1 job')).toBeVisible();
    await expect(app.findCard('Busan cook')).toBeVisible();
  });

  test('near me selects the closest areas', async ({ app }) => {
    await app.page.context().grantPermissions(['geolocation']);
    await app.page.context().setGeolocation({ latitude: 37.556, longitude: 126.91 });
    await app.tap('Near me');

    await expect(app.findButton('Area: Mapo-gu +2')).toBeVisible();
    await expect(app.findText('1 job')).toBeVisible();
  });
});

test('scrolling to the end loads the next page', async ({ app }) => {
  for (let index = 0; index < 25; index += 1) await createJob(employer);
  await app.signIn(member);
  await app.findText('20+ jobs').hover();

  await expect(async () => {
    await app.page.mouse.wheel(0, 2000);
    expect(await app.findText('25 jobs').count()).toBe(1);
  }).toPass();
});
