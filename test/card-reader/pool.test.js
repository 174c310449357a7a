import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { constants, getPriority, tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';

import { CardReaderError, createCardReader } from '../../server/card-reader/index.js';
import { waitUntil } from '../support/wait.js';

const ROOT_URL = new URL('../../', import.meta.url);
const specimen = await readFile(new URL('dev/specimen-card.jpg', ROOT_URL));

async function startReader(t, options) {
  const reader = await createCardReader({ logger: console, workerCount: 1, ...options });
  t.after(reader.close);
  return reader;
}

function listWorkers() {
  const table = execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,command='], {
    encoding: 'utf8',
  });
  const rows = table.matchAll(/^ *(\d+) +(\d+) .*card-reader\/worker\.js/gm);
  return [...rows].map(([, pid, parentPid]) => ({
    pid: Number(pid),
    parentPid: Number(parentPid),
  }));
}

function getWorkerPid(parentPid = process.pid) {
  return listWorkers().find((worker) => worker.parentPid === parentPid).pid;
}

function waitForExit(workerPid) {
  return waitUntil(() => listWorkers().every(({ pid }) => pid !== workerPid));
}

test('reads the four fields of the specimen card', async (t) => {
  const reader = await startReader(t);
  const { confidence, ...result } = await reader.readCard(specimen);
  assert.deepEqual(result, {
    fullName: 'MACAPAGAL MARIA LOURDES',
    idNumber: '790208-6207498',
    nationality: 'PH',
    birthDate: '1979-02-08',
    hint: null,
  });
  assert.ok(confidence > 0.9 && confidence <= 1);
});

test("rejects with a CardReaderError that has the worker's code", async (t) => {
  const reader = await startReader(t);
  await assert.rejects(
    reader.readCard(Buffer.from('not an image')),
    (error) => error instanceof CardReaderError && error.code === 'invalid_image',
  );
});

test('rejects only the scans beyond maxQueueSize', async (t) => {
  const reader = await startReader(t, { maxQueueSize: 1 });
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => reader.readCard(specimen)));
  assert.deepEqual(
    outcomes.map(({ status, reason }) => reason?.code ?? status),
    ['fulfilled', 'fulfilled', 'queue_full'],
  );
});

test('applies timeoutMs to running and to queued scans', async (t) => {
  const reader = await startReader(t, { timeoutMs: 1 });
  const outcomes = await Promise.allSettled([1, 2].map(() => reader.readCard(specimen)));
  assert.deepEqual(
    outcomes.map(({ reason }) => reason?.code),
    ['timeout', 'timeout'],
  );
});

test('fails only the running scan when its worker is killed', async (t) => {
  const reader = await startReader(t);
  const workerPid = getWorkerPid();
  const [runningScan, queuedScan] = [reader.readCard(specimen), reader.readCard(specimen)];
  process.kill(workerPid, 'SIGKILL');
  await assert.rejects(runningScan, { code: 'worker_failed' });
  assert.equal((await queuedScan).nationality, 'PH');
});

test('fails no scan when an idle worker is killed', async (t) => {
  const reader = await startReader(t);
  const workerPid = getWorkerPid();
  process.kill(workerPid, 'SIGKILL');
  await assert.rejects(
    waitUntil(() => !process.kill(workerPid, 0)),
    { code: 'ESRCH' },
  );
  assert.equal((await reader.readCard(specimen)).nationality, 'PH');
});

test('runs workers below normal priority', async (t) => {
  await startReader(t);
  assert.ok(getPriority(getWorkerPid()) >= constants.priority.PRIORITY_BELOW_NORMAL);
});

test('is unavailable after close', async (t) => {
  const reader = await startReader(t);
  await reader.close();
  assert.equal(reader.isAvailable, false);
  await assert.rejects(reader.readCard(specimen), { code: 'unavailable' });
});

test('leaves no worker behind when closed during a scan', async (t) => {
  const reader = await startReader(t);
  const rejection = assert.rejects(reader.readCard(specimen), { code: 'worker_failed' });
  await setImmediate();
  await reader.close();
  await rejection;
  assert.ok(listWorkers().every(({ parentPid }) => parentPid !== process.pid));
});

test('a worker exits when its parent is killed', async (t) => {
  const script = `
    import { createCardReader } from './server/card-reader/index.js';
    await createCardReader({ logger: console, workerCount: 1 });
    console.log('ready');`;
  const parent = spawn(process.execPath, ['--input-type=module', '--eval', script], {
    cwd: ROOT_URL,
  });
  t.after(() => parent.kill());
  await once(parent.stdout, 'data');
  const workerPid = getWorkerPid(parent.pid);
  parent.kill('SIGKILL');
  await assert.doesNotReject(waitForExit(workerPid));
});

test('logs the cause and is unavailable when the native runtime is missing', async (t) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'dochak-reader-'));
  t.after(() => rm(directory, { recursive: true }));
  await cp(new URL('server/card-reader', ROOT_URL), directory, { recursive: true });
  await writeFile(path.join(directory, 'package.json'), '{ "type": "module" }');
  await mkdir(path.join(directory, 'node_modules'));
  for (const name of ['workerpool', 'p-limit', 'onnx-proto', '@gutenye']) {
    await symlink(
      new URL(`node_modules/${name}`, ROOT_URL),
      path.join(directory, 'node_modules', name),
    );
  }

  const logger = { warn: t.mock.fn() };
  const installation = await import(pathToFileURL(path.join(directory, 'index.js')));
  const reader = await installation.createCardReader({ logger, workerCount: 2 });

  assert.equal(reader.isAvailable, false);
  assert.match(logger.warn.mock.calls[0].arguments[0].err.message, /onnxruntime-node/);
});
