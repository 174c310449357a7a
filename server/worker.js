import { Logger, run } from 'graphile-worker';

const CONCURRENCY = 3;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
};

/** Runs queued jobs. `stop()` on the result waits for the running ones. */
export function startWorker({ pool, taskList, timings, logger }) {
  return run({
    pgPool: pool,
    taskList,
    concurrency: CONCURRENCY,
    pollInterval: timings.jobPollIntervalMs,
    noHandleSignals: true,
    parsedCronItems: [],
    // Only with batching does `stop` wait until each job's outcome is stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message)),
  });
}
