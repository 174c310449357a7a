import { expect } from '@playwright/test';

import { createOperator, findSignInCode } from '../../support/accounts.js';

/** Signs a new operator in to the admin view, in the browser that `driver` controls. */
export async function signInToAdmin(driver, server) {
  const { page } = driver;
  const { email } = await createOperator(server);
  await page.goto(`${server.url}/admin`);
  await driver.fill('E-mail', email);
  await driver.tap('Send code');
  await driver.findField('Six-digit code').waitFor();
  await driver.fill('Six-digit code', findSignInCode(server, email));
  await driver.tap('Sign in');
  await page.getByRole('navigation', { name: 'Main menu' }).waitFor();

  return {
    ...driver,
    async openApplication(applicantName) {
      await page.goto(`${server.url}/admin/sim`);
      await page.getByRole('link', { name: applicantName }).click();
    },
    async activateSim() {
      await driver.fill('SIM number', '010-5550-4827');
      await page.getByRole('checkbox', { name: 'The line works' }).check();
      await driver.tap('Mark as activated');
      await expect(driver.findButton('Mark as activated')).toBeHidden();
    },
  };
}
