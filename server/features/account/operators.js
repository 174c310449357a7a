import { sql } from 'kysely';

import { USER_COLUMNS } from './schemas.js';
import { DISPLAY_NAME_MAX_LENGTH } from '../../../domain/account.js';
import { DEFAULT_LANGUAGE } from '../../../domain/languages.js';

/** Makes `email` an operator, creating the account if there is none. Resolves to the user. */
export function addOperator(db, email) {
  const displayName = email.split('@')[0].slice(0, DISPLAY_NAME_MAX_LENGTH);
  return db
    .insertInto('users')
    .values({ email, displayName, role: 'operator', language: DEFAULT_LANGUAGE })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet({
        role: 'operator',
        previousRole: sql`coalesce(nullif(users.role, 'operator'), users.previous_role)`,
        displayName: sql`coalesce(users.display_name, excluded.display_name)`,
      }),
    )
    .returning(USER_COLUMNS)
    .executeTakeFirstOrThrow();
}

/** Restores the role from before `addOperator`. Resolves to whether `email` was an operator. */
export async function removeOperator(db, email) {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ role: sql.ref('previousRole'), previousRole: null })
    .where('email', '=', email)
    .where('role', '=', 'operator')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
