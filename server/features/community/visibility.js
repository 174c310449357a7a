import { sql } from 'kysely';

import { hasBlocked } from '../moderation/blocks.js';

/**
 * The SQL condition under which `reader` may see a row of `table` ('posts' or 'comments').
 * Hidden content is for its author and operators; a blocked author's content is left out.
 */
export function isVisibleTo(reader, table) {
  if (reader.role === 'operator') return sql`true`;
  const authorId = sql.ref(`${table}.authorId`);
  const isHidden = sql.ref(`${table}.hidden`);
  const isBlocked = hasBlocked(reader.id, authorId);
  return sql`((not ${isHidden} or ${authorId} = ${reader.id}) and not ${isBlocked})`;
}
