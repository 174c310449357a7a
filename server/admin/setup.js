import { CATALOGUES } from './catalogue/definitions.js';
import { getWageYear, hasMinimumWageForYear } from '../../domain/minimum-wage.js';

async function hasOfferedRecord(db, { table, fields }) {
  const record = await db
    .selectFrom(table)
    .select('id')
    .$if('active' in fields, (query) => query.where('active', '=', true))
    .limit(1)
    .executeTakeFirst();
  return record !== undefined;
}

export function registerSetupRoutes(app, { services, db, getNow }) {
  // Nobody can apply until there is a plan, so a new installation opens on the checklist.
  app.get('/', async (request, reply) => {
    const plans = CATALOGUES.find(({ name }) => name === 'plans');
    return reply.redirect((await hasOfferedRecord(db, plans)) ? '/admin/sim' : '/admin/setup');
  });

  app.get('/setup', async (request, reply) => {
    const steps = CATALOGUES.map(async (catalogue) => ({
      name: catalogue.name,
      isDone: await hasOfferedRecord(db, catalogue),
    }));
    const { providers, minimumWageKrw } = services.config.getConfig();
    const year = getWageYear(getNow());
    return reply.renderPage('setup', {
      steps: await Promise.all(steps),
      providers,
      wage: { year, amountKrw: minimumWageKrw, isKnown: hasMinimumWageForYear(year) },
    });
  });
}
