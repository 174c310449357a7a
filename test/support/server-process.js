import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { buildEnvironment } from './server.js';
import { waitUntil } from './wait.js';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/index.js', import.meta.url));

const REMOTE_PROVIDERS = fileURLToPath(new URL('../doubles/remote-providers.js', import.meta.url));

function answerProviderCalls(child, providers) {
  child.on('message', async ({ callId, provider, method, parameters }) => {
    const reply = await providers[provider][method](...parameters).then(
      (result) => ({ result }),
      (error) => ({ errorMessage: error.message }),
    );
    // The callback absorbs the error of replying to a process that the test has killed.
    child.send({ callId, ...reply }, () => {});
  });
}

/**
 * Runs the production entry point in a process of its own. It sends mail to `inbox` by SMTP, and
 * calls `providers`, if given, in this process.
 */
export async function startServerProcess({ database, inbox, providers, environment }) {
  const env = buildEnvironment(database, {
    SMTP_URL: inbox.url,
    PROVIDERS_MODULE: providers && REMOTE_PROVIDERS,
    ...environment,
  });
  const child = fork(SERVER_ENTRY, { env, execArgv: [], silent: true });
  const exit = once(child, 'exit');
  if (providers) answerProviderCalls(child, providers);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  /** Resolves to the exit code. */
  async function stop(signal) {
    child.kill(signal);
    const [exitCode] = await exit;
    return exitCode;
  }

  const url = await waitUntil(() => {
    if (child.exitCode !== null) throw new Error(`The server exited during startup:\n${output}`);
    return /listening at (http:[^"]+)/.exec(output)?.[1];
  }).catch(async (error) => {
    await stop('SIGKILL');
    throw error;
  });

  return { url, mailer: inbox, getOutput: () => output, stop };
}
