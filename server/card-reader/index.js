import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

import pLimit from 'p-limit';
import workerpool from 'workerpool';

import { CardReaderError } from './errors.js';

export { CardReaderError };

const WORKER_PATH = fileURLToPath(new URL('./worker.js', import.meta.url));
// Workers parse untrusted images, so they inherit none of the server's secrets.
const WORKER_ENVIRONMENT = {
  ORT_DISABLE_TELEMETRY: '1',
  // With these, glibc returns the buffers of a large photo to the system once they are freed.
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(8 * 2 ** 20),
  MALLOC_TRIM_THRESHOLD_: String(16 * 2 ** 20),
};
const STARTUP_TIMEOUT_MS = 60_000;
const SHUTDOWN_TIMEOUT_MS = 3000;
const MAX_DEFAULT_WORKER_COUNT = 4;

/** Half of the cores, so that the API and PostgreSQL keep the rest. */
function getDefaultWorkerCount() {
  return Math.min(MAX_DEFAULT_WORKER_COUNT, Math.ceil(availableParallelism() / 2));
}

function createPool(workerCount) {
  return workerpool.pool(WORKER_PATH, {
    // Terminating a worker thread during inference aborts the whole process.
    workerType: 'process',
    // No minWorkers: with it, terminating a busy pool starts a replacement that is never stopped.
    maxWorkers: workerCount,
    forkOpts: { serialization: 'advanced', env: WORKER_ENVIRONMENT },
  });
}

function convertPoolError(error) {
  // An error loses its class, but not its properties, on the way from the worker.
  if (error.name === 'CardReaderError') return new CardReaderError(error.code);
  if (error instanceof workerpool.Promise.TimeoutError) return new CardReaderError('timeout');
  return new CardReaderError('worker_failed', { cause: error });
}

/**
 * Starts the worker processes and waits until they have loaded the models. If they cannot, the
 * cause is logged and `isAvailable` is false. `timeoutMs` excludes the time spent in the queue.
 */
export async function createCardReader({
  logger,
  workerCount = getDefaultWorkerCount(),
  maxQueueSize = 8 * workerCount,
  timeoutMs = 15_000,
}) {
  const pool = createPool(workerCount);
  // Scans wait here and not in workerpool, whose queue stalls when a worker crashes.
  const enqueueTask = pLimit(workerCount);
  let isAvailable = true;

  async function runOnWorker(photoBuffer) {
    if (!isAvailable) throw new CardReaderError('unavailable');
    try {
      return await pool.exec('readCard', [photoBuffer]).timeout(timeoutMs);
    } catch (error) {
      // The pool replaces a worker that died while idle only after handing it a task.
      if (error.message === 'Worker is terminated') return runOnWorker(photoBuffer);
      throw convertPoolError(error);
    }
  }

  async function readCard(photoBuffer) {
    const scanCount = enqueueTask.activeCount + enqueueTask.pendingCount;
    if (scanCount >= workerCount + maxQueueSize) throw new CardReaderError('queue_full');
    return enqueueTask(runOnWorker, photoBuffer);
  }

  async function close() {
    isAvailable = false;
    try {
      await pool.terminate(true, SHUTDOWN_TIMEOUT_MS);
    } catch (error) {
      // A worker that is already dead never confirms its exit.
      logger.warn({ err: error }, 'A card reader worker did not confirm its exit');
    }
  }

  try {
    await Promise.all(
      Array.from({ length: workerCount }, () =>
        pool.exec('waitUntilReady').timeout(STARTUP_TIMEOUT_MS),
      ),
    );
  } catch (error) {
    logger.warn({ err: error }, 'Card reader is unavailable: a worker failed to load the models');
    await close();
  }

  return {
    get isAvailable() {
      return isAvailable;
    },
    readCard,
    close,
  };
}
