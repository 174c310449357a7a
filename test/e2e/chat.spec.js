import { expect, test } from './support/fixtures.js';
import { createPhotoFile } from './support/photo-file.js';
import { createI18n } from '../../src/locales/index.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { createApplication, createJob } from '../support/records.js';

const i18n = createI18n();

let member;
let employer;
let channelId;

test.beforeEach(async ({ app, server }) => {
  member = await createMember(server);
  employer = await createEmployer(server, { language: 'ko' });
  ({ channelId } = await createApplication(member, await createJob(employer)));
  await app.signIn(member, 'my/applications');
  await app.tap('Chat');
  await app.findHeading('No messages yet').waitFor();
});

async function sendText(app, text, language = 'en') {
  await app.fill(i18n.t('chat.write', { lng: language }), text);
  await app.tap(i18n.t('common.send', { lng: language }));
}

async function listStoredMessages() {
  return (await employer.get(`/chats/${channelId}/messages?afterSeq=0`)).body.items;
}

test('two people talk live, each reading their own language', async ({ app, createApp }) => {
  const employerApp = await createApp();
  await employerApp.signIn(employer, `my/chat/${channelId}`);
  await sendText(app, 'Could I come in tomorrow morning?');
  await expect(employerApp.findText('[en>ko] Could I come in tomorrow morning?')).toBeVisible();
  await expect(app.findText(/· Read$/)).toBeVisible();
  await sendText(employerApp, '네, 내일 오세요', 'ko');

  await expect(app.findText('[ko>en] 네, 내일 오세요')).toBeVisible();
  await app.tap('See original');
  await expect(app.findText('네, 내일 오세요')).toBeVisible();
});

test('text and a photo queued offline reach the other person after reconnecting', async ({
  app,
  createApp,
}) => {
  const employerApp = await createApp();
  await employerApp.signIn(employer, `my/chat/${channelId}`);
  await app.setOffline(true);
  await sendText(app, 'Here is my work permit');
  await app.pickFiles('Send a photo', await createPhotoFile());
  await expect(app.findText(/· Sending$/)).toHaveCount(2);
  await app.setOffline(false);

  await expect(employerApp.findText('[en>ko] Here is my work permit')).toBeVisible();
  const photo = employerApp.findButton(i18n.t('photos.photo', { lng: 'ko' })).locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});

test('the queue survives a restart, photos included, and keeps its order', async ({ app }) => {
  await app.setOffline(true);
  await app.pickFiles('Send a photo', await createPhotoFile());
  await expect(app.findText(/· Sending$/)).toHaveCount(1);
  await sendText(app, 'Second');
  await expect(app.findText(/· Sending$/)).toHaveCount(2);
  await app.page.goto('about:blank');
  await app.page.context().setOffline(false);
  await app.open();

  await expect
    .poll(listStoredMessages)
    .toMatchObject([{ imageUrl: expect.any(String) }, { text: 'Second' }]);
});

test('Enter while composing sends nothing, and Send includes the last syllable', async ({
  app,
}) => {
  const inputMethod = await app.page.context().newCDPSession(app.page);
  await app.fill('Write a message', '내일 갈게');
  await inputMethod.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });
  await inputMethod.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await app.tap('Send');

  await expect.poll(listStoredMessages).toMatchObject([{ text: '내일 갈게요' }]);
  await expect(app.findField('Write a message')).toHaveValue('');
});

test('the My tab counts unread messages until the thread is opened', async ({ app, createApp }) => {
  await app.open('my/chats');
  const employerApp = await createApp();
  await employerApp.signIn(employer, `my/chat/${channelId}`);
  await sendText(employerApp, '안녕하세요', 'ko');
  await expect(app.page.getByRole('tab', { name: 'My, 1 unread message' })).toBeVisible();
  await app.findCard('[ko>en] 안녕하세요').click();
  await app.findButton('See original').waitFor();
  await app.tap('Back');

  await expect(app.page.getByRole('tab', { name: 'My', exact: true })).toBeVisible();
});

test('the thread becomes read-only when the other person deletes their account', async ({
  app,
}) => {
  await employer.delete('/me');

  await expect(app.findHeading('Deleted user')).toBeVisible();
  await expect(app.findField('Write a message')).toBeHidden();
});
