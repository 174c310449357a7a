import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';
import pLimit from 'p-limit';

import { compileQuery, createPlaceholder } from '../../db/compiled-query.js';
import { createSingleFlight } from '../../single-flight.js';

// Counted in records, each of which has up to three fields. Background work gets only part of
// the total, so that it cannot hold up a reader who is waiting.
const MAX_PARALLEL_RECORDS = 12;
export const MAX_PARALLEL_BACKGROUND_RECORDS = 4;
const MAX_QUEUED_RECORDS = 200;

const LEASE_MARGIN_MS = 1000;
const POLL_INTERVAL_MS = 100;

/**
 * @typedef {object} TranslationRequest
 * @property {{ recordType: string, recordId: string, revision: number, lang: string }} key
 * @property {string} sourceLang
 * @property {Record<string, string>} texts The original text of each field.
 */

function serializeKey({ recordId, revision, lang }) {
  return `${recordId}:${revision}:${lang}`;
}

/**
 * Makes each translation once. Within a process, readers share one promise. Between processes,
 * a row with a lease marks the work as taken, and the others poll it without holding a connection.
 */
export function createTranslationCache({ db, pool, providers, timings, logger }) {
  const runningRequests = createSingleFlight();
  const backgroundRequests = createSingleFlight();
  const limitRecords = pLimit(MAX_PARALLEL_RECORDS);
  const limitBackgroundRecords = pLimit(MAX_PARALLEL_BACKGROUND_RECORDS);
  let isClosed = false;

  const matchKey = (key) => (expression) => expression.and(key);

  const findStored = compileQuery(
    pool,
    db
      .selectFrom('translations')
      .select(['recordId', 'revision', 'fields'])
      .where('recordId', '=', sql`any(${createPlaceholder('recordIds')})`)
      .where('lang', '=', createPlaceholder('lang'))
      .where('fields', 'is not', null),
    'find_translations',
  );

  async function acquireLease(key) {
    const leaseMs = timings.translationTimeoutMs + LEASE_MARGIN_MS;
    const leaseExpiresAt = sql`now() + ${leaseMs} * interval '1 millisecond'`;
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('translations')
      .values({ ...key, leaseExpiresAt })
      .onConflict((conflict) =>
        conflict
          .columns(['recordId', 'lang', 'revision'])
          .doUpdateSet({ leaseExpiresAt })
          .where('translations.leaseExpiresAt', '<=', sql`now()`),
      )
      .executeTakeFirstOrThrow();
    return numInsertedOrUpdatedRows > 0;
  }

  async function translateFields({ key, sourceLang, texts }) {
    const results = await Promise.allSettled(
      Object.entries(texts).map(async ([field, text]) => [
        field,
        text && (await providers.translator.translate(text, sourceLang, key.lang)),
      ]),
    );
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) {
      const lease = db.deleteFrom('translations').where(matchKey(key)).where('fields', 'is', null);
      await lease.execute();
      throw failure.reason;
    }

    const fields = Object.fromEntries(results.map(({ value }) => value));
    const changes = { fields, leaseExpiresAt: null };
    await db.updateTable('translations').set(changes).where(matchKey(key)).execute();
    return fields;
  }

  async function waitForLeaseEnd(key) {
    const query = db
      .selectFrom('translations')
      .select(['fields', sql`lease_expires_at > now()`.as('isLeased')])
      .where(matchKey(key));
    let row = await query.executeTakeFirst();
    while (row?.isLeased) {
      await sleep(POLL_INTERVAL_MS);
      row = await query.executeTakeFirst();
    }
    return row;
  }

  async function translateOrWait(request) {
    if (isClosed) return null;
    if (await acquireLease(request.key)) return translateFields(request);

    // No row means that the holder failed. A row without fields means that its process died.
    const row = await waitForLeaseEnd(request.key);
    if (!row) return null;
    return row.fields ?? translateOrWait(request);
  }

  /** Resolves to the translated fields, or to null on any failure. Failures are never stored. */
  function translate(request) {
    return runningRequests.run(serializeKey(request.key), async () => {
      if (limitRecords.pendingCount >= MAX_QUEUED_RECORDS) return null;
      try {
        return await limitRecords(translateOrWait, request);
      } catch (error) {
        logger.warn({ err: error, recordId: request.key.recordId }, 'Translation failed');
        return null;
      }
    });
  }

  return {
    findStored,
    translate,

    /** Dropped when the queue is full; the next read of the record asks again. */
    translateInBackground(request) {
      if (limitBackgroundRecords.pendingCount >= MAX_QUEUED_RECORDS) return;
      const task = () => limitBackgroundRecords(translate, request);
      backgroundRequests.run(serializeKey(request.key), task);
    },

    async close() {
      isClosed = true;
      await backgroundRequests.waitUntilIdle();
      await runningRequests.waitUntilIdle();
    },
  };
}
