import { createSingleFlight } from './single-flight.js';

/**
 * Runs each function in `sweeps` now and then every `intervalMs`. A sweep never overlaps itself
 * in one process, but must be safe to run in several processes at once.
 */
export function startSweeper({ sweeps, intervalMs, logger }) {
  const runningSweeps = createSingleFlight();

  function runSweeps() {
    for (const [name, sweep] of Object.entries(sweeps)) {
      runningSweeps.run(name, () =>
        sweep().catch((error) => logger.error({ err: error, sweep: name }, 'Sweep failed')),
      );
    }
  }

  runSweeps();
  const timer = setInterval(runSweeps, intervalMs);

  return {
    async stop() {
      clearInterval(timer);
      await runningSweeps.waitUntilIdle();
    },
  };
}
