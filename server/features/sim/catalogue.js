import { fetchPage } from '../../db/paging.js';
import { createNotFoundError } from '../../errors.js';

const ID_SORT_KEYS = [{ column: 'id', type: 'slug' }];
const PLAN_SORT_KEYS = [
  { column: 'plans.monthlyKrw', type: 'integer' },
  { column: 'plans.id', type: 'slug' },
];

export function selectPlans(executor) {
  return executor
    .selectFrom('plans')
    .innerJoin('carriers', 'carriers.id', 'plans.carrierId')
    .selectAll('plans')
    .select('carriers.name as carrierName');
}

export function createSimCatalogue({ db }) {
  return {
    listCarriers({ cursor }) {
      const carrierIds = db.selectFrom('plans').select('carrierId').where('active', '=', true);
      const query = db.selectFrom('carriers').selectAll().where('id', 'in', carrierIds);
      return fetchPage(query, { sortKeys: ID_SORT_KEYS, direction: 'asc', cursor });
    },

    listPlans({ carrierId, cursor }) {
      const query = selectPlans(db)
        .where('active', '=', true)
        .$if(Boolean(carrierId), (plans) => plans.where('carrierId', '=', carrierId));
      return fetchPage(query, { sortKeys: PLAN_SORT_KEYS, direction: 'asc', cursor });
    },

    getPlan(id) {
      return selectPlans(db)
        .where('plans.id', '=', id)
        .executeTakeFirstOrThrow(createNotFoundError);
    },

    listPickupPoints({ cursor }) {
      const query = db.selectFrom('pickupPoints').selectAll().where('active', '=', true);
      return fetchPage(query, { sortKeys: ID_SORT_KEYS, direction: 'asc', cursor });
    },
  };
}
