import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import pg from 'pg';

// Linux distributions use the first directory; Homebrew and Postgres.app use the second.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const MISSING_DATABASE_CODE = '3D000';

/** Returns DATABASE_URL, or else the local server's socket with the current user. */
export function getPostgresUrl(environment) {
  if (environment.DATABASE_URL) return environment.DATABASE_URL;
  const host = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.5432`));
  const query = new URLSearchParams({ host: host ?? 'localhost', user: userInfo().username });
  return `postgresql:///?${query}`;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl, name) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${name}` }).href;
}

async function runStatement(databaseUrl, statement) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, buildStatement) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), buildStatement(name));
}

export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    await runMaintenanceStatement(
      databaseUrl,
      (name) => `create database ${name} template template0 encoding 'UTF8'`,
    );
  }
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(databaseUrl, (name) => `drop database ${name} with (force)`);
}
