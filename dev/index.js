import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import getPort from 'get-port';

import { startBackend } from './backend.js';
import { getDatabaseName, getPostgresUrl, replaceDatabaseName } from './database.js';
import { buildFirstBundle, spawnExpo } from './expo.js';
import { LOGIN_EMAILS } from './sample/people.js';
import { isConnectionError, isLoginError } from '../server/db/errors.js';

const DEFAULT_DATABASE_NAME = 'dochak_dev';
const PREFERRED_PORTS = { app: 8081, api: 3000, inbox: 1080, faults: 1081 };
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

function getDevDatabaseUrl() {
  const url = getPostgresUrl(process.env);
  return getDatabaseName(url) ? url : replaceDatabaseName(url, DEFAULT_DATABASE_NAME);
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!address) throw new Error('--lan needs a network interface with an IPv4 address');
  return address;
}

async function findFreePorts() {
  const ports = {};
  for (const [name, port] of Object.entries(PREFERRED_PORTS)) {
    ports[name] = await getPort({ port, host: '127.0.0.1' });
  }
  return ports;
}

function describeFailure(error) {
  if (error.code === INSUFFICIENT_PRIVILEGE_CODE || isLoginError(error)) {
    return `PostgreSQL: ${error.message}. Run "createuser --createdb $USER", or set DATABASE_URL.`;
  }
  if (isConnectionError(error)) {
    return 'Cannot connect to PostgreSQL. Start its server, or set DATABASE_URL.';
  }
  return error.stack;
}

function stopOnExit({ backend, expo }) {
  let isStopping = false;
  async function stop(exitCode) {
    // Ctrl-C arrives twice: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    await backend.stop();
    process.exit(exitCode);
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(0));
  expo.on('exit', (exitCode) => stop(exitCode ?? 1));
  process.on('exit', () => expo.kill());
}

async function runDevEnvironment() {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const lanAddress = values.lan ? getLanAddress() : undefined;
  const ports = await findFreePorts();
  const appUrl = `http://${lanAddress ?? 'localhost'}:${ports.app}`;

  console.log('Starting the database, the mail inbox and the server...');
  const backend = await startBackend({
    databaseUrl: getDevDatabaseUrl(),
    ports,
    lanAddress,
    appUrl,
    onMail: ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`),
  });

  console.log('Building the app. The first build takes a minute or two...');
  const expo = spawnExpo({ port: ports.app, apiUrl: backend.apiUrl, isLan: values.lan });
  stopOnExit({ backend, expo });
  await buildFirstBundle(appUrl);

  console.log(`
Dochak is running. Press Ctrl-C to stop.

  App      ${appUrl}${lanAddress ? ` (Expo Go: exp://${lanAddress}:${ports.app})` : ''}
  Admin    ${backend.apiUrl}/admin
  Inbox    ${backend.inboxUrl}
  Faults   ${backend.faultsUrl}

  Logins   ${LOGIN_EMAILS.join(', ')}
           Sign-in codes appear here and in the inbox.
`);
}

try {
  await runDevEnvironment();
} catch (error) {
  console.error(describeFailure(error));
  process.exit(1);
}
