import { expect, test } from './support/fixtures.js';
import { createMember, findSignInCode, requestSignInCode, signIn } from '../support/accounts.js';

const EMAIL = 'linh@example.com';

async function requestCode(app, typedEmail = EMAIL) {
  await app.open();
  await app.fill('E-mail', typedEmail);
  await app.tap('Send my code');
}

async function enterMailedCode(app, server) {
  await app.findField('6-digit code').waitFor();
  await app.fill('6-digit code', findSignInCode(server, EMAIL));
}

test('a first sign-in saves the profile and leads to Jobs', async ({ app, server }) => {
  await requestCode(app, ' Linh@Example.com ');
  await enterMailedCode(app, server);
  await app.fill('Display name', 'Linh');
  await app.choose('Member');
  await app.tap('Agree and start');

  await expect(app.findHeading('Part-time jobs')).toBeVisible();
  expect(await signIn(server, EMAIL)).toMatchObject({
    role: 'member',
    displayName: 'Linh',
    termsAcceptedAt: expect.any(String),
  });
});

test('an interrupted first sign-in resumes with what was typed', async ({ app, server }) => {
  await requestCode(app);
  await enterMailedCode(app, server);
  await app.fill('Display name', 'Linh');
  await app.open();

  await expect(app.findField('Display name')).toHaveValue('Linh');
});

test('a malformed address is refused beside its field', async ({ app }) => {
  await requestCode(app, 'linh@');
  await expect(app.page.getByRole('alert')).toContainText('name@example.com');
});

test('a wrong code is refused', async ({ app, server }) => {
  await requestCode(app);
  await app.findField('6-digit code').waitFor();
  await app.fill('6-digit code', findSignInCode(server, EMAIL) === '000000' ? '111111' : '000000');

  await expect(app.findText('Code invalid, request a new one')).toBeVisible();
});

test('an unreachable server leaves the user on Welcome with a retry message', async ({ app }) => {
  await app.page.route('**/auth/request', (route) => route.abort());
  await requestCode(app);

  await expect(app.page.getByRole('alert')).toContainText('try again');
  await expect(app.findField('E-mail')).toHaveValue(EMAIL);
});

test('the mailed link fills in the code, and loading it twice spends nothing', async ({
  app,
  server,
}) => {
  const code = await requestSignInCode(server, EMAIL);
  const [link] = /http\S+/.exec(server.mailer.getMailsTo(EMAIL)[0].text);
  await app.page.goto(link);
  await expect(app.findField('6-digit code')).toHaveValue(code);
  await app.page.goto(link);
  await app.tap('Verify');

  await expect(app.findHeading('Welcome to Dochak')).toBeVisible();
});

test('the first launch follows the device language', async ({ createApp }) => {
  const app = await createApp({ locale: 'zh-Hant-TW' });
  await app.open();
  await expect(app.findText('ZH')).toBeVisible();
});

test('acceptance 10, language switch: labels change at once and survive a restart', async ({
  app,
  server,
}) => {
  const member = await createMember(server, { language: 'ko' });
  await app.signIn(member);
  await expect(app.page.getByRole('tab', { name: '커뮤니티' })).toBeVisible();
  await app.findText('KO').click();
  await app.choose('日本語');

  await expect(app.page.getByRole('tab', { name: 'コミュニティ' })).toBeVisible();
  await expect(app.page.getByRole('main')).not.toContainText(/[가-힣]/);
  await app.open();
  await expect(app.page.getByRole('tab', { name: 'コミュニティ' })).toBeVisible();
  await expect.poll(async () => (await member.get('/me')).body.language).toBe('ja');
});

test('a language chosen offline is saved after reconnecting', async ({ app, server }) => {
  const member = await createMember(server);
  await app.signIn(member);
  await app.setOffline(true);
  await app.tap('Change language');
  await app.choose('Tiếng Việt');
  await app.setOffline(false);

  await expect.poll(async () => (await member.get('/me')).body.language).toBe('vi');
});

test('a sheet closed by its backdrop opens again', async ({ app }) => {
  await app.open();
  await app.tap('Change language');
  await app.findButton('Close').click({ trial: true });
  await app.page.mouse.click(200, 150);
  await expect(app.sheet).toBeHidden();
  await app.tap('Change language');

  await expect(app.sheet).toBeVisible();
});
