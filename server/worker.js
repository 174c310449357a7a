import { Logger, run } from 'graphile-worker';
import { sql } from 'kysely';

const CONCURRENCY = 3;
const LOG_LEVEL_BY_WORKER_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'trace',
};

// The queue itself frees a dead worker's jobs only after four hours. No job here runs for minutes.
const UNLOCK_ABANDONED_JOBS = sql`
  select graphile_worker.force_unlock_workers(array_agg(locked_by))
  from graphile_worker.jobs where locked_at < now() - interval '3 minutes'
`;

/** Runs queued jobs. `recover` must be called regularly, and its first call starts the work. */
export function createWorker({ db, pool, taskList, timings, logger }) {
  let runner = null;
  let isRunning = false;

  async function startRunner() {
    runner = await run({
      pgPool: pool,
      taskList,
      concurrency: CONCURRENCY,
      pollInterval: timings.jobPollIntervalMs,
      noHandleSignals: true,
      parsedCronItems: [],
      // Only with batching does `stop` wait until each job's outcome is stored.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      logger: new Logger(
        () => (level, message) => logger[LOG_LEVEL_BY_WORKER_LEVEL[level]](message),
      ),
    });
    isRunning = true;
    runner.events.once('pool:gracefulShutdown', () => (isRunning = false));
    runner.events.once('stop', () => (runner = null));
  }

  return {
    /** A runner shuts down for good when it cannot store a job's outcome. */
    async recover() {
      await UNLOCK_ABANDONED_JOBS.execute(db);
      if (isRunning) return;
      // Its own shutdown can hang before it reaches `stop`.
      await runner?.stop();
      await startRunner();
    },

    /** Waits for the jobs that are running. */
    stop: () => runner?.stop(),
  };
}
