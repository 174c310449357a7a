import { seedCommunity, seedReports } from './community.js';
import { seedApplications, seedJobs } from './jobs.js';
import { seedEsimOrders, seedSimApplications } from './purchases.js';
import { getSampleUser, seedUsers, setLoginLanguage } from './users.js';
import { HOUR_MS } from '../../domain/dates.js';
import { CARRIERS, ESIM_PACKAGES, PICKUP_POINTS, PLANS } from '../sample/catalogue.js';
import { startServerWithStandIns } from '../stand-ins/index.js';

const DISCARDING_MAILER = { async send() {}, close() {} };
const DISABLED_CARD_READER = { isAvailable: false, close() {} };

async function seedCatalogue(db) {
  await db.insertInto('carriers').values(CARRIERS).execute();
  await db.insertInto('plans').values(PLANS).execute();
  await db.insertInto('pickupPoints').values(PICKUP_POINTS).execute();
  await db.insertInto('esimPackages').values(ESIM_PACKAGES).execute();
}

async function seedRecords(context) {
  await seedUsers(context.db);
  await seedCatalogue(context.db);
  await seedSimApplications(context);
  await seedEsimOrders(context);
  const jobsByKey = await seedJobs(context);
  await seedApplications(context, jobsByKey);
  const contentByKey = await seedCommunity(context);
  await seedReports(context, { ...jobsByKey, ...contentByKey });
  await setLoginLanguage(context.db);
}

/** Keeps mail about the sample data's past out of the inbox. */
async function discardQueuedMail(db) {
  await db.updateTable('chatMembers').set({ remindAt: null }).execute();
  await db.deleteFrom('noticeMails').execute();
}

/**
 * Migrates the database and, if it has no users, adds the sample data. Records are made by the
 * real services under a clock that is set back, so they obey every rule and have a history.
 */
export async function seedDatabase(settings) {
  let clockOffsetMs = 0;
  const getNow = () => new Date(Date.now() - clockOffsetMs);
  function setAgeHours(ageHours) {
    clockOffsetMs = ageHours * HOUR_MS;
  }

  const { db, services, faults, close } = await startServerWithStandIns({
    settings: { ...settings, host: '127.0.0.1', port: 0, logLevel: 'silent' },
    mailer: DISCARDING_MAILER,
    cardReader: DISABLED_CARD_READER,
    timings: { sweepIntervalMs: HOUR_MS },
    getNow,
  });
  try {
    if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
    const getUser = (key) => getSampleUser(db, key);
    await seedRecords({ db, services, faults, getNow, setAgeHours, getUser });
    await discardQueuedMail(db);
  } finally {
    await close();
  }
}
