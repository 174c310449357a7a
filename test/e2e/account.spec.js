import { expect, test } from './support/fixtures.js';
import { createEmployer, createMember, findSignInCode } from '../support/accounts.js';
import { createApplication, createJob } from '../support/records.js';

let member;

test.beforeEach(async ({ server }) => {
  member = await createMember(server);
});

async function expectWipedDevice(app) {
  await expect(app.findHeading('Sign in or join')).toBeVisible();
  expect(Object.keys(JSON.parse(await app.readStorage()))).toEqual(['language']);
}

async function signOut(app) {
  await app.tap('Sign out');
  await app.tapInSheet('Sign out');
}

test('an edited display name shows in My', async ({ app }) => {
  await app.signIn(member, 'my');
  await app.tap('Edit profile');
  await app.fill('Display name', 'Linh Nguyễn');
  await app.tap('Save');

  await expect(app.findText('Linh Nguyễn')).toBeVisible();
});

test('signing out wipes the device', async ({ app }) => {
  await app.signIn(member, 'my');
  await signOut(app);
  await expectWipedDevice(app);
});

test('the next account neither sees nor sends what the previous one left', async ({
  app,
  server,
}) => {
  const employer = await createEmployer(server);
  const { channelId } = await createApplication(member, await createJob(employer));
  await app.signIn(member, `my/chat/${channelId}`);
  await app.fill('Write a message', 'Queued before signing out');
  await app.setOffline(true);
  await app.tap('Send');
  await app.tap('Back');
  await signOut(app);
  await expectWipedDevice(app);
  await app.setOffline(false);

  await app.fill('E-mail', employer.email);
  await app.tap('Send my code');
  await app.findField('6-digit code').waitFor();
  await app.fill('6-digit code', findSignInCode(server, employer.email));
  await app.openTab('My');
  await app.findCard('Chats').click();

  await expect(app.findCard('No messages yet')).toBeVisible();
  expect(await app.readStorage()).not.toMatch(new RegExp(`Queued before|${member.email}`));
});

test('a session that ends elsewhere wipes the device', async ({ app }) => {
  await app.signIn(member);
  await app.findHeading('No jobs found').waitFor();
  await member.delete('/me');
  await expectWipedDevice(app);
});

test('the deletion address works for a visitor who is not signed in', async ({ app, server }) => {
  await app.open('delete-account');
  await app.tap('Sign in to delete your account');
  await app.fill('E-mail', member.email);
  await app.tap('Send my code');
  await app.findField('6-digit code').waitFor();
  await app.fill('6-digit code', findSignInCode(server, member.email));
  await app.tap('Delete account');
  await app.tapInSheet('Delete for good');

  await expect(app.findText('Your account has been deleted.')).toBeVisible();
  await expect(app.findHeading('Sign in or join')).toBeVisible();
  expect((await member.get('/me')).status).toBe(401);
});

test('a list that fails to load offers a retry', async ({ app }) => {
  await app.signIn(member, 'my');
  await app.page.route('**/blocks', (route) => route.abort());
  await app.tap('Blocked users');
  await expect(app.findHeading('This did not load')).toBeVisible();
  await app.page.unroute('**/blocks');
  await app.tap('Try again');

  await expect(app.findHeading('Nobody is blocked')).toBeVisible();
});
