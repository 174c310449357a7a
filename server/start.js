import { buildApp } from './app.js';
import { createCardReader } from './card-reader/index.js';
import { createDatabase, createPool } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { createLogger } from './logger.js';
import { wrapProviders } from './providers/index.js';
import { createSmtpMailer } from './providers/mailer.js';
import { createRealtime } from './realtime.js';
import { createServices, listSweeps } from './services.js';
import { startSweeper } from './sweeper.js';
import { DEFAULT_TIMINGS } from './timings.js';
import { createWorker } from './worker.js';

/**
 * Migrates the database, starts the background work and listens. Only `settings` is required.
 * The server closes the mailer and the card reader that it is handed.
 *
 * @param {object} options
 * @param {object} options.settings The result of `parseSettings`.
 * @param {{ payments?: object, esim?: object, translator?: object }} [options.providers]
 * @param {Partial<typeof DEFAULT_TIMINGS>} [options.timings]
 * @returns {Promise<{ url: string, services: object, db: object, close: () => Promise<void> }>}
 */
export async function startServer({
  settings,
  providers: unwrappedProviders = {},
  timings: timingOverrides,
  getNow = () => new Date(),
  logger = createLogger(settings.logLevel),
  mailer = createSmtpMailer(settings),
  cardReader: injectedCardReader,
}) {
  const timings = { ...DEFAULT_TIMINGS, ...timingOverrides };
  const providers = wrapProviders(unwrappedProviders, timings);

  // Run in reverse order, so that each part stops before the parts that it depends on.
  const cleanups = [() => mailer.close()];
  async function close() {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    const { databaseUrl, databasePoolSize } = settings;
    const pool = createPool({ databaseUrl, size: databasePoolSize, logger });
    cleanups.push(() => pool.end());
    await migrateDatabase(pool);
    const db = createDatabase(pool);

    const realtime = createRealtime({ settings, logger });
    cleanups.push(() => realtime.close());

    const cardReader = injectedCardReader ?? (await createCardReader({ logger }));
    cleanups.push(() => cardReader.close());

    const context = { db, settings, timings, getNow, logger, realtime };
    const services = createServices({ ...context, pool, providers, mailer, cardReader });
    cleanups.push(() => services.translationCache.close());

    const worker = createWorker({ db, pool, taskList: services.notices.tasks, timings, logger });
    cleanups.push(() => worker.stop());

    await services.settlement.resetBackoff();
    const sweeps = { ...listSweeps(services), worker: worker.recover };
    const sweeper = startSweeper({ sweeps, intervalMs: timings.sweepIntervalMs, logger });
    cleanups.push(() => Promise.all([services.settlement.close(), sweeper.stop()]));

    const app = await buildApp({ ...context, services });
    cleanups.push(() => app.close());
    const url = await app.listen({ host: settings.host, port: settings.port });

    return { url, services, db, close };
  } catch (error) {
    await close();
    throw error;
  }
}
