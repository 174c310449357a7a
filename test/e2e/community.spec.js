import { expect, test } from './support/fixtures.js';
import { createPhotoFile } from './support/photo-file.js';
import { createMember } from '../support/accounts.js';
import { createPost, createReport } from '../support/records.js';

const VIETNAMESE_POST = {
  board: 'lodging',
  title: 'Phòng trọ gần ga Sinchon',
  body: 'Mình cần tìm người ở ghép từ tháng sau.',
};
const TRANSLATED_TITLE = `[vi>en] ${VIETNAMESE_POST.title}`;

let author;
let reader;
let post;

test.beforeEach(async ({ server }) => {
  author = await createMember(server, { displayName: 'Minh Anh' });
  reader = await createMember(server);
  post = await createPost(author, VIETNAMESE_POST);
});

test('acceptance 9, translated post: See original shows the Vietnamese text', async ({ app }) => {
  await app.signIn(reader, 'community');
  await app.findCard(TRANSLATED_TITLE).click();
  await expect(app.findText(`[vi>en] ${VIETNAMESE_POST.body}`)).toBeVisible();
  await app.tap('See original');

  await expect(app.findText(VIETNAMESE_POST.body)).toBeVisible();
});

test('acceptance 12, auto-hide: the third report takes the post off the board', async ({
  app,
  server,
}) => {
  await createReport(await createMember(server), 'post', post.id);
  await createReport(await createMember(server), 'post', post.id);
  await app.signIn(reader, 'community');
  await app.findCard(TRANSLATED_TITLE).click();
  await app.tap('Report');
  await app.choose('Scam or fraud');
  await app.tap('Send report');

  await expect(app.findHeading('No posts yet')).toBeVisible();
});

test('a failed translation shows the original, and a retry translates it', async ({
  app,
  server,
}) => {
  const { translator } = server.providers;
  const { translate } = translator;
  translator.translate = () => Promise.reject(new Error('Translator is down'));
  await app.signIn(reader, `community/post/${post.id}`);
  await expect(app.findHeading(VIETNAMESE_POST.title)).toBeVisible();
  await expect(app.findText(/^Translation is unavailable/)).toBeVisible();
  await app.page.route('**/translations/**', (route) => {
    translator.translate = translate;
    return route.continue();
  });
  await app.tap('Try again');

  await expect(app.findHeading(TRANSLATED_TITLE)).toBeVisible();
});

test('switching language translates the open post again', async ({ app }) => {
  await app.signIn(reader, `community/post/${post.id}`);
  await app.findHeading(TRANSLATED_TITLE).waitFor();
  await app.tap('Change language');
  await app.choose('한국어');

  await expect(app.findHeading(`[vi>ko] ${VIETNAMESE_POST.title}`)).toBeVisible();
});

test('a fridge offered in Japanese with photos is read in English', async ({ app, createApp }) => {
  await app.signIn(author, 'community/new-post');
  await app.choose('Used trade');
  await app.fill('Title', '冷蔵庫を売ります');
  await app.fill('Price (₩)', '５０，０００');
  await app.fill('Text', '帰国するので、お譲りします。');
  await app.pickFiles('Add photos (0/5)', [await createPhotoFile(), await createPhotoFile()]);
  await expect(app.findButton('Remove photo')).toHaveCount(2);
  await app.tap('Post');
  await app.findButton('Mark as sold').waitFor();

  const readerApp = await createApp();
  await readerApp.signIn(reader, 'community');
  await readerApp.choose('Used trade');
  await readerApp.findCard('[ja>en] 冷蔵庫を売ります').click();
  await expect(readerApp.findText('₩50,000')).toBeVisible();
  await readerApp.tap('Photo 2 of 2');
  await expect(readerApp.sheet.getByRole('img')).toHaveJSProperty('naturalWidth', 1600);
});

test('a file that is not a photo is refused and the draft is kept', async ({ app }) => {
  await app.signIn(author, 'community/new-post');
  await app.fill('Title', 'My room');
  await app.pickFiles('Add photos (0/5)', {
    name: 'room.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('ftypheic'),
  });

  await expect(app.findText(/^We could not open that photo/)).toBeVisible();
  await expect(app.findField('Title')).toHaveValue('My room');
});

test('a draft survives a failed send and a restart', async ({ app }) => {
  await app.signIn(author, 'community/new-post');
  await app.fill('Title', 'Looking for a desk');
  await app.fill('Text', 'Any size is fine.');
  await app.page.route('**/posts', (route) => route.abort());
  await app.tap('Post');
  await expect(app.page.getByRole('alert')).toContainText('could not reach');
  await app.open('community/new-post');

  await expect(app.findField('Text')).toHaveValue('Any size is fine.');
});

test('discarding the draft of an edit brings back the published text', async ({ app }) => {
  await app.signIn(author, `community/post/${post.id}`);
  await app.tap('Edit');
  await expect(app.findField('Title')).toHaveValue(VIETNAMESE_POST.title);
  await app.tap('Back');
  await app.tap('Edit');
  await app.fill('Title', 'Abandoned title');
  await expect(app.findButton('Discard')).toBeHidden();
  await app.tap('Back');
  await app.tap('Edit');
  await app.tap('Discard');

  await expect(app.findField('Title')).toHaveValue(VIETNAMESE_POST.title);
});

test('the editor holds the original, and an edit replaces the translation', async ({ app }) => {
  await app.signIn(author, `community/post/${post.id}`);
  await app.tap('Edit');
  await expect(app.findField('Title')).toHaveValue(VIETNAMESE_POST.title);
  await app.fill('Title', 'Phòng giá 700.000');
  await app.tap('Save');

  await expect(app.findHeading('[vi>en] Phòng giá 700.000')).toBeVisible();
});

test('an author deletes their post', async ({ app }) => {
  await app.signIn(author, 'community');
  await app.findCard(TRANSLATED_TITLE).click();
  await app.tap('Delete');
  await app.tapInSheet('Delete');

  await expect(app.findHeading('No posts yet')).toBeVisible();
});

test('a comment reaches the author live', async ({ app, createApp }) => {
  const authorApp = await createApp();
  await authorApp.signIn(author, `community/post/${post.id}`);
  await app.signIn(reader, `community/post/${post.id}`);
  await app.fill('Write a comment', 'Is the <b>room</b> still available?');
  await app.tap('Send');

  await expect(authorApp.findText('Is the <b>room</b> still available?')).toBeVisible();
});

test('a comment that fails to send returns to the input', async ({ app }) => {
  await app.signIn(reader, `community/post/${post.id}`);
  await app.findHeading('No comments yet').waitFor();
  await app.page.route('**/comments', (route) => route.abort());
  await app.fill('Write a comment', 'Is it free?');
  await app.tap('Send');

  await expect(app.findText(/^We could not reach the server/)).toBeVisible();
  await expect(app.findField('Write a comment')).toHaveValue('Is it free?');
});

test('blocking hides an author until they are unblocked', async ({ app }) => {
  await app.signIn(reader, `community/post/${post.id}`);
  await app.tap('Report');
  await app.tap('Block Minh Anh');
  await expect(app.findHeading('No posts yet')).toBeVisible();
  await app.openTab('My');
  await app.tap('Blocked users');
  await app.tap('Unblock');
  await app.findHeading('Nobody is blocked').waitFor();
  await app.openTab('Community');

  await expect(app.findCard(TRANSLATED_TITLE)).toBeVisible();
});
