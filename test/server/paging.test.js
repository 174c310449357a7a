import assert from 'node:assert/strict';
import { test } from 'node:test';

import { sql } from 'kysely';

import { expectFieldError, getIds, getItems, getRecord, setUpServer } from './fixture.js';
import { createEmployer, createMember } from '../support/accounts.js';
import { fetchAllPages } from '../support/client.js';
import {
  CATALOGUE,
  createApplication,
  createComment,
  createJob,
  createPost,
} from '../support/records.js';
import { runInParallel } from '../support/wait.js';

const ROW_COUNT = 45;

const server = await setUpServer();
const { db } = server;
const employer = await createEmployer(server);
const member = await createMember(server);

const [post] = await runInParallel(ROW_COUNT, () => createPost(member));
await runInParallel(ROW_COUNT, () => createComment(member, post));
await runInParallel(ROW_COUNT, async () => createApplication(member, await createJob(employer)));

async function assertPagesAreComplete(path) {
  const pages = await fetchAllPages(member, path);
  assert.deepEqual(
    pages.map((items) => items.length),
    [20, 20, 5],
  );
  assert.equal(new Set(getIds(pages.flat())).size, ROW_COUNT);
}

const TIMESTAMPS = {
  'with one timestamp': sql`timestamptz '2027-01-01Z'`,
  'within one millisecond': sql`timestamptz '2027-01-01Z' + random() * interval '1 millisecond'`,
};
const LISTS = [
  ['jobs', 'createdAt', '/jobs?area=seoul-mapo'],
  ['applications', 'createdAt', '/applications'],
  ['chatMembers', 'activeAt', '/chats'],
  ['posts', 'createdAt', '/posts?board=life'],
  ['comments', 'createdAt', `/posts/${post.id}/comments`],
];

for (const [description, timestamp] of Object.entries(TIMESTAMPS)) {
  for (const [table, column, path] of LISTS) {
    test(`45 ${table} ${description} come in pages of 20, 20 and 5`, async () => {
      await db.updateTable(table).set(column, timestamp).execute();
      await assertPagesAreComplete(path);
    });
  }
}

test('45 plans at one price come in pages of 20, 20 and 5', async () => {
  const length = ROW_COUNT - CATALOGUE.plans.length;
  const plans = Array.from({ length }, (_, index) => ({
    ...CATALOGUE.plans[0],
    id: `plan-${index}`,
  }));
  await db.insertInto('plans').values(plans).execute();
  await assertPagesAreComplete('/sim/plans');
});

test('a row added between pages does not shift the next page', async () => {
  const { nextCursor } = await getRecord(member, '/posts');
  const expectedIds = getIds(await getItems(member, `/posts?cursor=${nextCursor}`));
  await createPost(member, { board: 'lodging' });
  assert.deepEqual(getIds(await getItems(member, `/posts?cursor=${nextCursor}`)), expectedIds);
});

test('a cursor with an impossible date is refused', async () => {
  const values = JSON.stringify(['2027-02-30T00:00:00.000Z', post.id]);
  const cursor = Buffer.from(values).toString('base64url');
  await expectFieldError('cursor', member.get(`/jobs?cursor=${cursor}`));
});
