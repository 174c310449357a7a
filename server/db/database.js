import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (time) => new Date(time).toISOString());
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool({ databaseUrl, size, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // An `error` event without a listener ends the process. The pool reports only idle clients.
  const logError = (error) => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  return pool;
}

export function createDatabase(pool) {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: [new CamelCasePlugin()] });
}
