import pTimeout from 'p-timeout';

import { detectLanguage } from './detect-language.js';

/** Records with a `writerColumn` are never translated for the user who wrote them. */
export const TRANSLATED_RECORDS = {
  post: { fields: ['title', 'body'] },
  comment: { fields: ['body'] },
  job: { fields: ['title', 'description', 'schedule'] },
  application: { fields: ['message'], writerColumn: 'applicantId' },
  message: { fields: ['text'], writerColumn: 'senderId' },
};

/** Also describes the reply to a write, which returns the writer's own words. */
export const UNTRANSLATED = { translation: null, translationState: 'none' };
const PENDING = { translation: null, translationState: 'pending' };
const FAILED = { translation: null, translationState: 'failed' };

// Records that cannot be edited have no revision column.
const FIRST_REVISION = 1;

export function detectRecordLanguage(type, record, author) {
  const texts = TRANSLATED_RECORDS[type].fields.map((field) => record[field]);
  return detectLanguage(texts, author.language);
}

export async function deleteTranslations(trx, recordIds) {
  await trx.deleteFrom('translations').where('recordId', 'in', recordIds).execute();
}

/**
 * Returns the `sourceLang` and `revision` that a locked record has after `changes`. Raising the
 * revision makes earlier translations unreachable, including any still under way.
 */
export async function reviseRecord(trx, type, { record, changes, author }) {
  const edited = { ...record, ...changes };
  const isTextChanged = TRANSLATED_RECORDS[type].fields.some(
    (field) => edited[field] !== record[field],
  );
  const shouldDetect = isTextChanged || changes.sourceLang === null;
  const sourceLang =
    changes.sourceLang ??
    (shouldDetect ? detectRecordLanguage(type, edited, author) : record.sourceLang);

  const isRevised = isTextChanged || sourceLang !== record.sourceLang;
  if (isRevised) await deleteTranslations(trx, [record.id]);
  return { sourceLang, revision: record.revision + Number(isRevised) };
}

function needsTranslation(type, record, reader) {
  const { fields, writerColumn } = TRANSLATED_RECORDS[type];
  if (record.sourceLang === reader.language) return false;
  if (writerColumn && record[writerColumn] === reader.id) return false;
  return fields.some((field) => /\p{L}/u.test(record[field] ?? ''));
}

function buildRequest(recordType, record, lang) {
  const { id: recordId, revision = FIRST_REVISION, sourceLang } = record;
  const entries = TRANSLATED_RECORDS[recordType].fields.map((field) => [field, record[field]]);
  const key = { recordType, recordId, revision, lang };
  return { key, sourceLang, texts: Object.fromEntries(entries) };
}

/** Sets `translation` and `translationState` on records that the reader is allowed to see. */
export function createTranslations({ providers, translationCache, timings }) {
  /** The two fields of a record for which nothing is stored yet. */
  function getInitialState(type, record, reader) {
    if (!needsTranslation(type, record, reader)) return UNTRANSLATED;
    return providers.translator ? PENDING : FAILED;
  }

  /** Attaches what is stored, with one query, and returns the records that are still pending. */
  async function attachStored(type, records, reader) {
    const pendingById = new Map();
    for (const record of records) {
      Object.assign(record, getInitialState(type, record, reader));
      if (record.translationState === 'pending') pendingById.set(record.id, record);
    }
    if (pendingById.size === 0) return [];

    const recordIds = [...pendingById.keys()];
    const rows = await translationCache.findStored({ recordIds, lang: reader.language });
    for (const { recordId, revision, fields } of rows) {
      const record = pendingById.get(recordId);
      if (revision === (record.revision ?? FIRST_REVISION)) {
        Object.assign(record, { translation: fields, translationState: 'done' });
      }
    }
    return records.filter((record) => record.translationState === 'pending');
  }

  return {
    getInitialState,

    /** For lists: never waits for the provider, and starts the missing translations. */
    async attachCached(type, records, reader) {
      for (const record of await attachStored(type, records, reader)) {
        translationCache.translateInBackground(buildRequest(type, record, reader.language));
      }
      return records;
    },

    /** For details: waits for the provider, so the state is never `pending`. */
    async attachAwaited(type, record, reader) {
      const [pendingRecord] = await attachStored(type, [record], reader);
      if (!pendingRecord) return record;

      const translation = await pTimeout(
        translationCache.translate(buildRequest(type, record, reader.language)),
        { milliseconds: timings.translationTimeoutMs, message: false },
      );
      return Object.assign(
        record,
        translation ? { translation, translationState: 'done' } : FAILED,
      );
    },
  };
}
