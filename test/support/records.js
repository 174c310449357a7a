import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import { buildPhotoForm, expectStatus } from './client.js';
import { addDays, getSeoulDate } from '../../domain/dates.js';
import { getTrackerStates } from '../../domain/sim-states.js';

const PLAN = { carrierId: 'nuri', dataGb: 15, voiceMin: 100, contractMonths: 0, passportOk: true };
const HOURS = { opensAt: '07:00', closesAt: '22:00' };

export const CATALOGUE = {
  carriers: [{ id: 'nuri', name: 'Nuri Mobile' }],
  plans: [
    { ...PLAN, id: 'free', name: 'Light 15', monthlyKrw: 19_800, activationFeeKrw: 0 },
    { ...PLAN, id: 'paid', name: 'Welcome 15', monthlyKrw: 29_700, activationFeeKrw: 5500 },
  ],
  pickupPoints: [
    { id: 'hongdae', kind: 'store', name: 'Hongdae store', address: '160 Yanghwa-ro', ...HOURS },
    {
      id: 'icn-2',
      kind: 'airport',
      name: 'Incheon Airport',
      terminal: '2',
      address: '446 Je2terminal-daero',
      ...HOURS,
    },
  ],
  esimPackages: [{ id: 'jp-5', countryCode: 'JP', dataGb: 5, days: 7, priceKrw: 12_900 }],
};

/** Everything that any operator move may need. */
export const SIM_MOVE_DETAILS = {
  reason: 'The name does not match the card',
  courier: 'Hanbit Express',
  trackingNo: '6889-0000-1234',
  simNumber: '010-5550-4827',
};

export async function insertCatalogue(server) {
  for (const [table, rows] of Object.entries(CATALOGUE)) {
    await server.db.insertInto(table).values(rows).execute();
  }
}

/** The Seoul date `dayCount` days from today. */
export function getRelativeDate(dayCount) {
  return addDays(getSeoulDate(new Date()), dayCount);
}

export function buildIdempotencyHeader(key = randomUUID()) {
  return { 'idempotency-key': key };
}

/** A valid application for the plan with a fee. `fulfilment` selects matching details. */
export function buildSimInput({ fulfilment = 'store', ...overrides } = {}) {
  const detailsByFulfilment = {
    store: { pickupPointId: 'hongdae' },
    airport: { pickupPointId: 'icn-2', arrivalDate: getRelativeDate(10), arrivalTime: '14:30' },
    delivery: { delivery: { postcode: '04050', street: '서울 마포구 양화로 45', unit: '302호' } },
  };
  return {
    planId: 'paid',
    expectedFeeKrw: 5500,
    idType: 'residence_card',
    fullName: 'NGUYEN THI LINH',
    idNumber: '010301-8123456',
    nationality: 'VN',
    birthDate: '2001-03-01',
    phoneContact: '+84 91 234 5678',
    consent: true,
    fulfilment,
    ...detailsByFulfilment[fulfilment],
    ...overrides,
  };
}

export function submitSimApplication(member, overrides, key) {
  return member.post('/sim/applications', buildSimInput(overrides), buildIdempotencyHeader(key));
}

export function createSimApplication(member, overrides) {
  return expectStatus(201, submitSimApplication(member, overrides));
}

/** Moves a submitted application along its tracker as far as `targetState`. */
export async function advanceSimApplication(server, operator, application, targetState) {
  const states = getTrackerStates(application.fulfilment);
  for (const to of states.slice(1, states.indexOf(targetState) + 1)) {
    await server.services.simOperations.move(operator, application.id, { ...SIM_MOVE_DETAILS, to });
  }
}

export function buyEsim(member, overrides, key) {
  const input = { packageId: 'jp-5', expectedPriceKrw: 12_900, ...overrides };
  return member.post('/esim/orders', input, buildIdempotencyHeader(key));
}

export function createEsimOrder(member, overrides) {
  return expectStatus(201, buyEsim(member, overrides));
}

export function buildJobInput(overrides) {
  return {
    title: 'Weekend barista',
    workplace: 'Cafe Onda',
    description: 'Make coffee and serve guests in a small cafe near the station.',
    area: 'seoul-mapo',
    hourlyPayKrw: 12_000,
    jobType: 'cafe',
    slots: 1,
    schedule: 'Saturday and Sunday, 10:00 to 16:00',
    closesAt: getRelativeDate(30),
    ...overrides,
  };
}

export function createJob(employer, overrides) {
  return expectStatus(201, employer.post('/jobs', buildJobInput(overrides)));
}

export function applyForJob(member, job, overrides) {
  const input = { message: 'I have worked in a cafe for two years.', ...overrides };
  return member.post(`/jobs/${job.id}/applications`, input);
}

export function createApplication(member, job, overrides) {
  return expectStatus(201, applyForJob(member, job, overrides));
}

export function buildPostInput(overrides) {
  return {
    board: 'life',
    title: 'How to open a bank account',
    body: 'Bring your passport and your residence card to the branch.',
    ...overrides,
  };
}

export function createPost(author, overrides) {
  return expectStatus(201, author.post('/posts', buildPostInput(overrides)));
}

export function createComment(author, post, body = 'Thank you, this was very helpful.') {
  return expectStatus(201, author.post(`/posts/${post.id}/comments`, { body }));
}

export function createReport(reporter, targetType, targetId, reason = 'spam') {
  return expectStatus(201, reporter.post('/reports', { targetType, targetId, reason }));
}

/** Returns a sharp pipeline for a plain image. */
export function createImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

/** Resolves to the uploaded photo's URL. */
export async function uploadPhoto(owner, bytes) {
  const form = buildPhotoForm(bytes ?? (await createImage().jpeg().toBuffer()));
  const { url } = await expectStatus(201, owner.post('/uploads', form));
  return url;
}
