import path from 'node:path';

import { createBrowserEnvironment } from './browser-environment.js';
import { test as base, expect } from './fixtures.js';
import { auditScreen } from './screen-audit.js';
import { seedDatabase } from '../../../dev/seed/index.js';
import { createEsim } from '../../../dev/stand-ins/esim.js';
import { createTranslator } from '../../../dev/stand-ins/translator.js';
import { parseSettings } from '../../../server/settings.js';
import { createI18n } from '../../../src/locales/index.js';
import { createProviderDoubles } from '../../doubles/providers.js';
import { signIn } from '../../support/accounts.js';
import { createScratchDatabase } from '../../support/database.js';
import { buildEnvironment, startTestServer } from '../../support/server.js';

export const { SCREENSHOT_DIRECTORY } = process.env;

/** Tests on the sample data, with fixtures that audit screens in any language. */
export const test = base.extend({
  language: ['en', { option: true }],
  t: ({ language }, use) => use(createI18n().getFixedT(language)),

  server: async ({ cardReader }, use) => {
    const database = await createScratchDatabase();
    const environment = await createBrowserEnvironment();
    await seedDatabase(parseSettings(buildEnvironment(database, environment)));
    const faults = new Set();
    const providers = {
      ...createProviderDoubles(),
      esim: createEsim({ faults, getDb: () => server.db }),
      translator: createTranslator({ faults }),
    };
    const server = await startTestServer({
      database,
      environment,
      providers,
      cardReader,
    });
    await use(server);
    await server.close();
    await database.drop();
  },

  audit: ({ app, language, t, viewport }, use) =>
    use((name) =>
      auditScreen(app, {
        name,
        loadingLabel: t('common.loading'),
        shouldRunAxe: language === 'en',
        screenshotPath:
          SCREENSHOT_DIRECTORY &&
          path.join(SCREENSHOT_DIRECTORY, `${language}-${viewport.width}`, `${name}.png`),
      }),
    ),

  auditPath: ({ app, audit }, use) =>
    use(async (name, appPath) => {
      await app.open(appPath);
      await audit(name);
    }),

  /** Opens a sheet by its button, audits it, and closes it with Escape. */
  auditSheet: ({ app, audit }, use) =>
    use(async (name, buttonName) => {
      await app.findButton(buttonName).first().click();
      await expect(app.sheet).toBeFocused();
      await audit(name);
      await app.page.keyboard.press('Escape');
      await expect(app.sheet).toBeHidden();
    }),

  /** Signs in as a sample login, and returns an API client for it. */
  signInAs: ({ app, server, language }, use) =>
    use(async (login) => {
      const account = await signIn(server, `${login}@dochak.test`);
      await account.patch('/me', { language });
      await app.signIn(account);
      return account;
    }),
});
