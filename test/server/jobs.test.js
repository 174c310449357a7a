import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  expectError,
  expectFieldError,
  getIds,
  getItems,
  getRecord,
  setUpServer,
} from './fixture.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { expectStatus } from '../support/client.js';
import { buildJobInput, createJob, getRelativeDate } from '../support/records.js';

const server = await setUpServer();
const employer = await createEmployer(server);
const member = await createMember(server);

const listJobIds = async (query) => getIds(await getItems(member, `/jobs?${query}`));
const editJob = ({ id }, changes) => employer.patch(`/jobs/${id}`, changes);

test("areas come in one page, named in the reader's language", async () => {
  const { items, nextCursor } = await getRecord(
    await createMember(server, { language: 'ja' }),
    '/areas',
  );
  assert.deepEqual([items.length, nextCursor], [41, null]);
  assert.equal(items.find(({ id }) => id === 'busan').name, '釜山');
});

test('area, type and pay filters combine', async () => {
  const matches = [];
  for (const area of ['busan', 'jeju']) {
    matches.unshift(await createJob(employer, { area, hourlyPayKrw: 15_000 }));
  }
  await createJob(employer, { area: 'daegu', hourlyPayKrw: 15_000 });
  await createJob(employer, { area: 'jeju', hourlyPayKrw: 14_999 });
  await createJob(employer, { area: 'jeju', hourlyPayKrw: 15_000, jobType: 'delivery' });
  assert.deepEqual(
    await listJobIds('area=busan,jeju&jobType=cafe,other&minPay=15000'),
    getIds(matches),
  );
});

test('blank filters match everything', async () => {
  const { id } = await createJob(employer);
  assert.ok((await listJobIds('area=&jobType=&minPay=&cursor=')).includes(id));
});

test('an unknown area in the filter is refused', async () => {
  await expectError('invalid', member.get('/jobs?area=atlantis'));
});

test("a closed post leaves the list but stays in the employer's", async () => {
  const { id } = await createJob(employer, { area: 'ulsan' });
  assert.equal((await expectStatus(200, employer.post(`/jobs/${id}/close`))).status, 'closed');
  assert.deepEqual(await listJobIds('area=ulsan'), []);
  assert.ok(getIds(await getItems(employer, '/me/jobs')).includes(id));
});

test('a closed post cannot be edited', async () => {
  const job = await createJob(employer);
  await employer.post(`/jobs/${job.id}/close`);
  await expectError('post_closed', editJob(job, { slots: 3 }));
});

test('a post is open through its close date in Seoul', async () => {
  const closesAt = getRelativeDate(2);
  const { id } = await createJob(employer, { area: 'sejong', closesAt });
  server.clock.setTime(`${closesAt}T14:59:00Z`);
  assert.deepEqual(await listJobIds('area=sejong'), [id]);
  server.clock.setTime(`${closesAt}T15:00:00Z`);
  assert.deepEqual(await listJobIds('area=sejong'), []);
  assert.equal((await getRecord(member, `/jobs/${id}`)).status, 'closed');
});

test('pay must meet the minimum wage of the Seoul year', async () => {
  const input = buildJobInput({ hourlyPayKrw: 10_699 });
  server.clock.setTime('2026-12-31T14:59:00Z');
  await expectStatus(201, employer.post('/jobs', input));
  server.clock.setTime('2026-12-31T15:00:00Z');
  assert.match(await expectFieldError('hourlyPayKrw', employer.post('/jobs', input)), /10,700/);
});

test('pay typed in full-width digits is the same as the plain number', async () => {
  assert.equal((await createJob(employer, { hourlyPayKrw: '１５，７００' })).hourlyPayKrw, 15_700);
});

test("a post without a pin gets its area's centre, marked approximate", async () => {
  const { lat, lng, isLocationApproximate } = await createJob(employer);
  assert.deepEqual([lat, lng, isLocationApproximate], [37.56, 126.901, true]);
});

test('a pin survives other edits but not a move to another area', async () => {
  const job = await createJob(employer, { lat: 37.5563, lng: 126.9236 });
  assert.equal((await expectStatus(200, editJob(job, { slots: 2 }))).lat, 37.5563);
  const moved = await expectStatus(200, editJob(job, { area: 'gangwon' }));
  assert.deepEqual([moved.lat, moved.isLocationApproximate], [37.864, true]);
});

test('fields that the server owns cannot be set', async () => {
  const job = await createJob(employer, { filledCount: 1, status: 'full', employerId: member.id });
  assert.deepEqual([job.filledCount, job.status, job.employerId], [0, 'open', employer.id]);
});
