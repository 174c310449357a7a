import assert from 'node:assert/strict';
import { test } from 'node:test';

import { listViolations } from './violations.js';
import { AREAS, findNearestAreas, isInKorea } from '../../domain/areas.js';
import { getApplyErrorCode, jobApplicationSchema } from '../../domain/job-applications.js';
import { getJobStatus, jobChangesSchema } from '../../domain/jobs.js';
import { LANGUAGES } from '../../domain/languages.js';
import { matchesSearch } from '../../domain/text.js';

const JOB = { closedAt: null, closesAt: '2027-01-07', slots: 2, filledCount: 1 };
const LAST_OPEN_MINUTE = new Date('2027-01-07T14:59:00Z');

test('a job closing on the 7th is open at 14:59Z and closed at 15:00Z', () => {
  assert.equal(getJobStatus(JOB, LAST_OPEN_MINUTE), 'open');
  assert.equal(getJobStatus(JOB, new Date('2027-01-07T15:00:00Z')), 'closed');
});

test('a job with every slot filled is full, unless it is closed', () => {
  const fullJob = { ...JOB, filledCount: 2 };
  assert.equal(getJobStatus(fullJob, LAST_OPEN_MINUTE), 'full');
  assert.equal(getJobStatus({ ...fullJob, closedAt: '2027-01-01' }, LAST_OPEN_MINUTE), 'closed');
});

for (const [description, user, expected] of [
  ['a member', { role: 'member', isPremium: false }, [null, 'post_full', 'post_closed']],
  ['a Premium member', { role: 'member', isPremium: true }, [null, null, 'post_closed']],
  ['an employer', { role: 'employer', isPremium: true }, Array(3).fill('forbidden')],
]) {
  test(`${description} applying to an open, a full and a closed post`, () => {
    assert.deepEqual(
      ['open', 'full', 'closed'].map((status) => getApplyErrorCode(status, user)),
      expected,
    );
  });
}

test('sharing a phone number needs one', () => {
  assert.deepEqual(listViolations(jobApplicationSchema, { sharePhone: true, phone: ' ' }), [
    'phone: required',
  ]);
});

test('a pin needs both coordinates', () => {
  assert.deepEqual(listViolations(jobChangesSchema, { lat: 37.5 }), ['lng: required']);
});

test('every area lies in Korea and is named in every language', () => {
  const isComplete = (area) => isInKorea(area) && LANGUAGES.every((code) => area.names[code]);
  assert.deepEqual(
    AREAS.filter((area) => !isComplete(area)),
    [],
  );
});

test('the area nearest to Haeundae beach is Busan', () => {
  assert.equal(findNearestAreas({ lat: 35.159, lng: 129.16 }, 1)[0].id, 'busan');
});

test('a neighbourhood finds its district', () => {
  assert.equal(
    AREAS.find(({ searchTerms }) => matchesSearch(searchTerms, 'hongdae')).id,
    'seoul-mapo',
  );
});
