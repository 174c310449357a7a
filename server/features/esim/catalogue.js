import { fetchPage } from '../../db/paging.js';

const PACKAGE_SORT_KEYS = [
  { column: 'dataGb', type: 'number' },
  { column: 'days', type: 'integer' },
  { column: 'id', type: 'slug' },
];

export function createEsimCatalogue({ db }) {
  const activePackages = db.selectFrom('esimPackages').where('active', '=', true);

  return {
    async listCountries() {
      const items = await activePackages
        .select(['countryCode', db.fn.min('priceKrw').as('minPriceKrw')])
        .groupBy('countryCode')
        .orderBy(db.fn.sum('soldCount'), 'desc')
        .orderBy(db.fn.countAll(), 'desc')
        .orderBy('countryCode')
        .execute();
      return { items, nextCursor: null };
    },

    listPackages({ countryCode, cursor }) {
      const query = activePackages
        .selectAll()
        .$if(Boolean(countryCode), (packages) => packages.where('countryCode', '=', countryCode));
      return fetchPage(query, { sortKeys: PACKAGE_SORT_KEYS, direction: 'asc', cursor });
    },
  };
}
