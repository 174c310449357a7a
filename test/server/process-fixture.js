import { createDatabase, createPool } from '../../server/db/database.js';
import { createLogger } from '../../server/logger.js';
import { startSmtpInbox } from '../doubles/smtp-inbox.js';
import { createScratchDatabase } from '../support/database.js';
import { startServerProcess } from '../support/server-process.js';

/** An empty database and an SMTP inbox, on which tests start real server processes. */
export async function createDeployment() {
  const database = await createScratchDatabase();
  const inbox = await startSmtpInbox();
  const pool = createPool({ databaseUrl: database.url, size: 1, logger: createLogger('silent') });
  const processes = [];

  return {
    database,
    db: createDatabase(pool),

    async startProcess(options) {
      const serverProcess = await startServerProcess({ database, inbox, ...options });
      processes.push(serverProcess);
      return { ...serverProcess };
    },

    async close() {
      await Promise.all(processes.map(({ stop }) => stop('SIGKILL')));
      await Promise.all([pool.end(), inbox.close()]);
      await database.drop();
    },
  };
}
