import { buildSearchKey, compactCode } from '../../../domain/text.js';
import { fetchPage, getCreationSortKeys } from '../../db/paging.js';
import { buildContainsPattern } from '../like-pattern.js';

const STATES_BY_GROUP = {
  submitted: ['submitted'],
  approved: ['approved'],
  handover: ['ready', 'shipped'],
  activated: ['activated'],
  ended: ['rejected', 'cancelled'],
};

/** The queue's filters. None of them includes `pending_payment`. */
export const STATES_BY_FILTER = { all: Object.values(STATES_BY_GROUP).flat(), ...STATES_BY_GROUP };

export const LOGGED_ACTIONS = ['reveal_id_number', 'amend_sim'];

const SORT_KEYS = getCreationSortKeys('simApplications');

function selectQueueRows(db, states) {
  return db
    .selectFrom('simApplications')
    .leftJoin('pickupPoints', 'pickupPoints.id', 'pickupPointId')
    .select(['simApplications.id', 'createdAt', 'state', 'fullName', 'pickupCode', 'plan'])
    .select(['fulfilment', 'arrivalDate', 'arrivalTime', 'delivery', 'receivedAt'])
    .select(['pickupPointId', 'name as pickupPointName', 'terminal', 'opensAt', 'closesAt'])
    .where('state', 'in', states);
}

/** Accepts a pickup code as it is read out or scanned: in any case, with or without its prefix. */
export function normalizePickupCode(text) {
  return compactCode(text).replace(/^(?:DC)?(\w{6})$/, 'DC-$1');
}

/** The trigram index finds fewer than three letters only at the start of a word. */
function buildWordPattern(word) {
  const key = buildSearchKey(word);
  return buildContainsPattern(key.length < 3 ? ` ${key}` : key);
}

/** Matches the pickup code, or a name that has all the words in any order. */
function filterBySearch(query, search) {
  const patterns = search.split(/[ ,]+/).map(buildWordPattern);
  return query.where(({ eb, and, or }) =>
    or([
      eb('pickupCode', '=', normalizePickupCode(search)),
      and(patterns.map((pattern) => eb('nameSearchKey', 'like', pattern))),
    ]),
  );
}

export function listApplications(db, { filter, q, cursor }) {
  const query = selectQueueRows(db, STATES_BY_FILTER[filter]);
  return fetchPage(q ? filterBySearch(query, q) : query, { sortKeys: SORT_KEYS, cursor });
}

/** Resolves to `{ filter, count }` for each of the queue's filters. */
export async function countApplicationsByFilter(db) {
  const rows = await db.selectFrom('simStateCounts').select(['state', 'count']).execute();
  return Object.entries(STATES_BY_FILTER).map(([filter, states]) => ({
    filter,
    count: rows
      .filter(({ state }) => states.includes(state))
      .reduce((sum, row) => sum + row.count, 0),
  }));
}

export function listArrivals(db, date) {
  const states = STATES_BY_FILTER.all.filter((state) => !STATES_BY_FILTER.ended.includes(state));
  return selectQueueRows(db, states)
    .where('fulfilment', '=', 'airport')
    .where('arrivalDate', '=', date)
    .orderBy('name')
    .orderBy('terminal')
    .orderBy('arrivalTime')
    .execute();
}

export function findAccount(db, userId) {
  return db
    .selectFrom('users')
    .select(['email', 'language'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** Resolves to the moves and logged actions, oldest first. `event` is a state or an action. */
export function listHistory(db, applicationId) {
  const actions = db
    .selectFrom('auditLog')
    .select(['action as event', 'createdAt', 'operatorEmail'])
    .where('targetId', '=', applicationId)
    .where('action', 'in', LOGGED_ACTIONS);
  return db
    .selectFrom('simEvents')
    .leftJoin('users', 'users.id', 'operatorId')
    .select(['state as event', 'simEvents.createdAt', 'users.email as operatorEmail'])
    .where('simApplicationId', '=', applicationId)
    .unionAll(actions)
    .orderBy('createdAt')
    .execute();
}

/** Resolves to the points that an application can be moved to, including its current one. */
export function listPickupPointChoices(db, { fulfilment, pickupPointId }) {
  return db
    .selectFrom('pickupPoints')
    .select(['id', 'name', 'terminal'])
    .where(({ eb, and, or }) =>
      or([and({ kind: fulfilment, active: true }), eb('id', '=', pickupPointId)]),
    )
    .orderBy('name')
    .orderBy('terminal')
    .execute();
}
