import { SPECIMEN_CARD_PATH } from './support/fake-camera.js';
import { expect, test } from './support/fixtures.js';
import { startApplication } from './support/sim-steps.js';
import { createMember } from '../support/accounts.js';
import { createPhotoFile } from './support/photo-file.js';

const SPECIMEN = { fullName: 'MACAPAGAL MARIA LOURDES', idNumber: '790208-6207498' };

test.beforeEach(async ({ app, server }) => app.signIn(await createMember(server)));

test('acceptance 4, card scan: a camera photo fills four editable fields', async ({ app }) => {
  await app.page.context().grantPermissions(['camera']);
  await startApplication(app);
  await app.tap('Use camera');
  await app.tap('Take photo');

  await expect(app.findField('Full name')).toHaveValue(SPECIMEN.fullName);
  await expect(app.findField('Residence card number')).toHaveValue(SPECIMEN.idNumber);
  await expect(app.findButton('Nationality: Philippines')).toBeEnabled();
  await expect(app.findField('Date of birth')).toHaveValue('1979-02-08');
  for (const label of ['Full name', 'Residence card number', 'Date of birth']) {
    await expect(app.findField(label)).toBeEditable();
  }
});

test('acceptance 5, camera denied: step 1 shows manual entry and a Settings link', async ({
  app,
}) => {
  await app.page.context().grantPermissions([]);
  await startApplication(app);

  await expect(app.page.getByRole('link', { name: 'Open Settings' })).toBeVisible();
  await expect(app.findField('Full name')).toBeEditable();
});

test('no photo can be chosen before consent is given', async ({ app }) => {
  await app.open('sim/apply/paid');
  await app.tap('Choose photo');
  await expect(app.findText('We need your consent to use your ID number.')).toBeVisible();
});

test('a photo without a card leaves the fields empty and says why', async ({ app }) => {
  await startApplication(app);
  await app.pickFiles('Choose photo', await createPhotoFile());

  await expect(app.findText(/^We found no residence card/)).toBeVisible();
  await expect(app.findField('Full name')).toHaveValue('');
});

test('a late scan does not overwrite what was typed meanwhile', async ({ app }) => {
  await startApplication(app);
  await app.page.route('**/sim/scan', async (route) => {
    await app.fill('Full name', 'TYPED BY HAND');
    await route.continue();
  });
  await app.pickFiles('Choose photo', SPECIMEN_CARD_PATH);

  await expect(app.findField('Residence card number')).toHaveValue(SPECIMEN.idNumber);
  await expect(app.findField('Full name')).toHaveValue('TYPED BY HAND');
});

test('neither a photo nor the number is in app storage after a good and a failed scan', async ({
  app,
}) => {
  await startApplication(app);
  await app.pickFiles('Choose photo', SPECIMEN_CARD_PATH);
  await expect(app.findText('Card read')).toBeVisible();
  await app.pickFiles('Choose photo', await createPhotoFile());
  await expect(app.findText(/^We found no residence card/)).toBeVisible();

  await expect.poll(app.readStorage).toContain('Welcome 15');
  expect(await app.readStorage()).not.toMatch(/6207498|data:image|blob:/);
});
