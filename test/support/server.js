import { randomBytes } from 'node:crypto';

import { createTestClock } from './clock.js';
import { createScratchDatabase } from './database.js';
import { createLogger } from '../../server/logger.js';
import { parseSettings } from '../../server/settings.js';
import { startServer } from '../../server/start.js';
import { createCardReaderDouble } from '../doubles/card-reader.js';
import { createMailerDouble } from '../doubles/mailer.js';
import { createProviderDoubles } from '../doubles/providers.js';

const SECRET_KEY = randomBytes(32).toString('base64');

/** The settings of a test server, as environment variables. */
export function buildEnvironment(database, overrides) {
  return {
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '5',
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'Dochak <hello@dochak.test>',
    PUBLIC_URL: 'http://dochak.test',
    SECRET_KEY,
    PORT: '0',
    ...overrides,
  };
}

/**
 * Starts the real server in this process, with doubles for mail, providers and the card reader.
 * Without `database` it gets a scratch database of its own, which `close` drops.
 * For a browser, set PORT and the matching PUBLIC_URL in `environment`.
 */
export async function startTestServer({
  database: sharedDatabase,
  environment,
  settings: settingOverrides,
  timings,
  providers = createProviderDoubles(),
  mailer = createMailerDouble(),
  cardReader = createCardReaderDouble(),
  clock = createTestClock(),
} = {}) {
  const database = sharedDatabase ?? (await createScratchDatabase());
  const dropOwnDatabase = () => (sharedDatabase ? undefined : database.drop());
  const logLines = [];

  try {
    const parsedSettings = parseSettings(buildEnvironment(database, environment));
    const settings = { ...parsedSettings, ...settingOverrides };
    const logger = createLogger(settings.logLevel, { write: (line) => logLines.push(line) });
    const injected = { settings, providers, mailer, cardReader };
    const server = await startServer({ ...injected, timings, logger, getNow: clock.getNow });

    async function close() {
      await server.close();
      await dropOwnDatabase();
    }
    return { ...server, ...injected, database, clock, logLines, close };
  } catch (error) {
    await dropOwnDatabase();
    throw error;
  }
}
