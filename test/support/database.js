import { randomBytes } from 'node:crypto';

import pg from 'pg';

import {
  createDatabaseIfMissing,
  dropDatabase,
  getPostgresUrl,
  replaceDatabaseName,
} from '../../dev/database.js';

const POSTGRES_URL = getPostgresUrl(process.env);
const REMEDY = 'Start PostgreSQL and run "createuser --createdb $USER", or set DATABASE_URL.';

async function runMaintenanceQuery(text, values) {
  const pool = new pg.Pool({ connectionString: replaceDatabaseName(POSTGRES_URL, 'postgres') });
  await pool.query(text, values).finally(() => pool.end());
}

/** Creates an empty database on the PostgreSQL server that DATABASE_URL names. */
export async function createScratchDatabase() {
  const name = `dochak_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(POSTGRES_URL, name);
  await createDatabaseIfMissing(url).catch((error) => {
    throw new Error(`Cannot create a test database (${error.message || error.code}). ${REMEDY}`);
  });

  return {
    url,
    drop: () => dropDatabase(url),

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
