import { createEsim } from './esim.js';
import { createPayments } from './payments.js';
import { createTranslator } from './translator.js';
import { startServer } from '../../server/start.js';

/**
 * Calls `startServer` with the three stand-in providers. The result also has `faults`, a Set:
 * adding a name from fault-page.js makes that provider call fail.
 */
export async function startServerWithStandIns(options) {
  const faults = new Set();
  const providers = {
    payments: createPayments({ faults }),
    esim: createEsim({ faults, getDb: () => server.db }),
    translator: createTranslator({ faults }),
    ...options.providers,
  };
  const server = await startServer({ ...options, providers });
  return { ...server, faults };
}
