import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

/** Turns '2027-01-08 09:30:00.25+00' into ISO form, without the cost of a Date for each row. */
function convertTimestamp(text) {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, (date) => date);
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, convertTimestamp);
types.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool({ databaseUrl, size, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
    onConnect: (client) => client.query("set time zone 'UTC'; set datestyle = ISO"),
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
