import { createNotFoundError } from '../../errors.js';

export const REPORT_TARGETS = {
  post: { table: 'posts', ownerColumn: 'authorId', canBeHidden: true },
  comment: { table: 'comments', ownerColumn: 'authorId', canBeHidden: true },
  job: { table: 'jobs', ownerColumn: 'employerId', canBeHidden: false },
  user: { table: 'users', ownerColumn: 'id', canBeHidden: false },
};

/** Returns the reported row with its `ownerId`. The lock makes parallel reports count in turn. */
export function lockTarget(trx, { targetType, targetId }) {
  const { table, ownerColumn } = REPORT_TARGETS[targetType];
  return trx
    .selectFrom(table)
    .selectAll()
    .select(`${ownerColumn} as ownerId`)
    .where('id', '=', targetId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

export async function updateTarget(trx, { targetType, targetId }, changes) {
  const { table } = REPORT_TARGETS[targetType];
  await trx.updateTable(table).set(changes).where('id', '=', targetId).execute();
}
