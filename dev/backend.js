import { createDatabaseIfMissing } from './database.js';
import { startInbox } from './inbox.js';
import { seedDatabase } from './seed/index.js';
import { createDevSettings } from './settings.js';
import { startFaultPage } from './stand-ins/fault-page.js';
import { startServerWithStandIns } from './stand-ins/index.js';

/**
 * Starts everything but Expo: the seeded database, the mail inbox, the server and the fault page.
 *
 * @param {object} options
 * @param {string} options.databaseUrl The database is created if it is missing.
 * @param {{ api: number, inbox: number, faults: number }} options.ports
 * @param {string} [options.lanAddress] Opens the server to the network under this address.
 * @param {string} [options.appUrl] Where mailed links lead; by default the server's web build.
 * @param {(mail: { to: string, subject: string }) => void} [options.onMail]
 */
export async function startBackend({ databaseUrl, ports, lanAddress, appUrl, onMail = () => {} }) {
  await createDatabaseIfMissing(databaseUrl);
  const inbox = await startInbox({ port: ports.inbox, onMail });

  const settings = createDevSettings({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: `http://${lanAddress ?? 'localhost'}:${ports.api}`,
    HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
    PORT: String(ports.api),
  });
  await seedDatabase(settings);

  const server = await startServerWithStandIns({
    settings: { ...settings, appUrl: appUrl ?? settings.appUrl },
  });
  const faultPage = await startFaultPage({ faults: server.faults, port: ports.faults });

  return {
    apiUrl: settings.publicUrl,
    inboxUrl: inbox.url,
    faultsUrl: faultPage.url,
    async stop() {
      await faultPage.stop();
      await server.close();
      await inbox.stop();
    },
  };
}
