import { emailField } from '../domain/account.js';
import { createDatabase, createPool } from '../server/db/database.js';
import { migrateDatabase } from '../server/db/migrate.js';
import { addOperator, removeOperator } from '../server/features/account/operators.js';
import { createLogger } from '../server/logger.js';
import { parseDatabaseUrl } from '../server/settings.js';
import { describeStartupError } from '../server/startup-error.js';

const USAGE = 'Usage: npm run operator -- add|remove EMAIL';

function exitWithError(message) {
  console.error(message);
  process.exit(1);
}

const [command, address, ...extraArguments] = process.argv.slice(2);
if (!['add', 'remove'].includes(command) || !address || extraArguments.length > 0) {
  exitWithError(USAGE);
}
const { data: email } = emailField.safeParse(address);
if (!email) exitWithError(`"${address}" is not an e-mail address.\n${USAGE}`);

try {
  const databaseUrl = parseDatabaseUrl(process.env);
  const pool = createPool({ databaseUrl, size: 2, logger: createLogger('error') });
  await migrateDatabase(pool);
  const db = createDatabase(pool);

  if (command === 'add') {
    await addOperator(db, email);
    console.log(`${email} is an operator and can sign in at /admin.`);
  } else if (await removeOperator(db, email)) {
    console.log(`${email} is no longer an operator.`);
  } else {
    exitWithError(`${email} is not an operator.`);
  }
  await pool.end();
} catch (error) {
  exitWithError(describeStartupError(error));
}
