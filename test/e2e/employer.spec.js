import { expect, test } from './support/fixtures.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { createApplication, createJob, getRelativeDate } from '../support/records.js';

let employer;

test.beforeEach(async ({ server }) => {
  employer = await createEmployer(server);
});

test('acceptance 3, accept fills the post: the applicant sees Accepted', async ({
  app,
  createApp,
  server,
}) => {
  const member = await createMember(server);
  const job = await createJob(employer, { slots: 1 });
  await createApplication(member, job);
  const memberApp = await createApp();
  await memberApp.signIn(member, 'my/applications');
  await app.signIn(employer, 'my/job-posts');
  await app.tap('1 applicant');
  await app.tap('Accept');

  await expect(memberApp.findText('Accepted')).toBeVisible();
  await app.tap('Back');
  await expect(app.findText('Full')).toBeVisible();
});

test('an employer publishes a post, typing the pay in full-width digits', async ({ app }) => {
  await app.signIn(employer, 'my/new-job');
  await app.fill('Job title', 'Evening server');
  await app.pickOption('Job type', 'Restaurant');
  await app.fill('About the job', 'Serve guests and clear tables.');
  await app.fill('Hourly pay (₩)', '１５，７００');
  await app.fill('Schedule', 'Weekday evenings');
  await app.fill('Number of slots', '2');
  await app.fill('Last day to apply', getRelativeDate(10));
  await app.fill('Workplace name', 'Sodam Kitchen');
  await app.pickOption('Area', 'Mapo');
  await app.tap('Publish');
  await app.findCard('Evening server').click();

  await expect(app.findText('₩15,700 / hour')).toBeVisible();
});

test('pay below the minimum wage is refused beside its field', async ({ app }) => {
  const job = await createJob(employer);
  await app.signIn(employer, `my/job/${job.id}/edit`);
  await app.fill('Hourly pay (₩)', '9000');
  await app.tap('Save');

  await expect(app.findText(/^Pay must be at least the minimum wage of ₩\d\d,\d{3}/)).toBeVisible();
});

test('an edit shows in the list at once', async ({ app }) => {
  await createJob(employer);
  await app.signIn(employer, 'my/job-posts');
  await app.tap('Edit');
  await app.fill('Number of slots', '4');
  await app.tap('Save');

  await expect(app.findText('0 of 4 filled')).toBeVisible();
});

test('a closed post leaves the job list', async ({ app }) => {
  await createJob(employer);
  await app.signIn(employer);
  await app.tap('My posts');
  await app.tap('Close post');
  await app.tapInSheet('Close post');
  await expect(app.findText('Closed')).toBeVisible();
  await app.tap('Back');

  await expect(app.findHeading('No jobs found')).toBeVisible();
});
