import { DAY_MS } from '../../domain/dates.js';
import { DEFAULT_LANGUAGE } from '../../domain/languages.js';
import { LOGIN_EMAILS, PEOPLE } from '../sample/people.js';

const ACCOUNT_AGE_MS = 60 * DAY_MS;

export async function seedUsers(db) {
  const createdAt = new Date(Date.now() - ACCOUNT_AGE_MS);
  const times = { createdAt, termsAcceptedAt: createdAt };
  const users = Object.values(PEOPLE).map((person) => ({ ...person, ...times }));
  await db.insertInto('users').values(users).execute();
}

export function getSampleUser(db, key) {
  return db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', PEOPLE[key].email)
    .executeTakeFirstOrThrow();
}

/** The logins open in English, whichever language their sample text is written in. */
export async function setLoginLanguage(db) {
  await db
    .updateTable('users')
    .set({ language: DEFAULT_LANGUAGE })
    .where('email', 'in', LOGIN_EMAILS)
    .execute();
}
