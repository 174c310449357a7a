import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';

const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, 'migrations');

async function getMigrations() {
  const migrations = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    const statements = await readFile(path.join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = { up: (db) => sql.raw(statements).execute(db) };
  }
  return migrations;
}

/** Migrates our tables and the job queue's. Processes that start together take turns. */
export async function migrateDatabase(pool) {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('dochak:migrate'))");
    await runMigrations({ pgPool: pool });
    const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
    const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
    if (error) throw error;
  } finally {
    // Destroying the connection releases its advisory lock.
    lockClient.release(true);
  }
}
