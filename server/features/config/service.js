import { sql } from 'kysely';

import { getMinimumWageKrw } from '../../../domain/minimum-wage.js';

export function createConfig({ db, settings, providers, cardReader, getNow }) {
  return {
    getConfig() {
      return {
        providers: {
          payments: providers.payments !== null,
          esim: providers.esim !== null,
          translator: providers.translator !== null,
          cardReader: cardReader.isAvailable,
        },
        minimumWageKrw: getMinimumWageKrw(getNow()),
        supportEmail: settings.supportEmail,
        companyDetails: settings.companyDetails,
      };
    },

    async checkHealth() {
      await sql`select 1`.execute(db);
      return { status: 'ok' };
    },
  };
}
