import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

function getMaintenanceUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const host = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
  return `postgres:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

function getDatabaseUrl(name) {
  const url = new URL(getMaintenanceUrl());
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(text, values) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `dochak_test_${randomBytes(6).toString('hex')}`;
  await runMaintenanceQuery(`create database ${name} template template0 encoding 'UTF8'`);

  return {
    url: getDatabaseUrl(name),
    drop: () => runMaintenanceQuery(`drop database if exists ${name} with (force)`),

    /** Cuts this database's connections and refuses new ones until `allowConnections`. */
    async cutConnections() {
      await runMaintenanceQuery(`alter database ${name} allow_connections false`);
      await runMaintenanceQuery(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [name],
      );
    },
    allowConnections: () => runMaintenanceQuery(`alter database ${name} allow_connections true`),
  };
}
