import closeWithGrace from 'close-with-grace';

import { createLogger } from './logger.js';
import { loadProviders } from './providers/index.js';
import { parseSettings } from './settings.js';
import { startServer } from './start.js';
import { describeStartupError } from './startup-error.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const settings = parseSettings(process.env);
  const logger = createLogger(settings.logLevel);
  const providers = await loadProviders(settings.providersModule);
  const server = await startServer({ settings, providers, logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Shutting down after an unhandled error');
    else logger.info({ signal }, 'Shutting down');
    await server.close();
  });
} catch (error) {
  console.error(describeStartupError(error));
  process.exit(1);
}
