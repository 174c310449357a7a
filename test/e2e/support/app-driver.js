import { expect } from '@playwright/test';

import { createI18n } from '../../../src/locales/index.js';
import { requestSignInCode } from '../../support/accounts.js';

const i18n = createI18n();

/** Drives the app as a user does: by the roles and labels of what is on screen. */
export function createAppDriver(page, server) {
  const findButton = (name) => page.getByRole('button', { name, exact: true });
  const findField = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });
  const open = (path = '') => page.goto(`${server.url}/app/${path}`);
  const sheet = page.getByRole('dialog');
  const tapInSheet = (name) => sheet.getByRole('button', { name, exact: true }).click();

  async function translate(key) {
    return i18n.t(key, { lng: await page.locator('html').getAttribute('lang') });
  }

  return {
    page,
    sheet,
    open,
    findButton,
    findField,
    tapInSheet,
    findText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    findHeading: (name) => page.getByRole('heading', { name, exact: true }),
    findCard: (text) => page.getByRole('button').filter({ hasText: text }),
    tap: (name) => findButton(name).click(),
    choose: (name) => page.getByRole('radio', { name }).click(),
    fill: (label, text) => findField(label).fill(text),
    openTab: (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click(),

    async pickOption(fieldLabel, optionName) {
      await page.getByRole('button', { name: `${fieldLabel}:` }).click();
      await sheet.getByRole('radio').first().waitFor();
      for (const searchField of await sheet.getByRole('textbox').all())
        await searchField.fill(optionName);
      await sheet.getByRole('radio', { name: optionName }).click();
      await expect(sheet).toBeHidden();
    },

    async pickFiles(buttonName, files) {
      const chooserPromise = page.waitForEvent('filechooser');
      await findButton(buttonName).click();
      await (await chooserPromise).setFiles(files);
    },

    /** Signs in with an e-mailed code, then opens `path` if one is given. */
    async signIn({ email }, path) {
      const code = await requestSignInCode(server, email);
      await open(`code?${new URLSearchParams({ email, code })}`);
      await page.getByText(email).waitFor();
      await findButton(await translate('auth.verify')).click();
      await expect(page.getByRole('tablist')).toBeVisible();
      if (path) await open(path);
    },

    async setOffline(isOffline) {
      if (isOffline) await page.waitForLoadState('networkidle');
      await page.context().setOffline(isOffline);
      const banner = page.getByRole('alert').filter({ hasText: await translate('offline.banner') });
      await expect(banner).toHaveCount(isOffline ? 1 : 0);
    },

    readStorage: () => page.evaluate(() => JSON.stringify({ ...localStorage, ...sessionStorage })),
  };
}
