import { sql } from 'kysely';
import { z } from 'zod';

import { slugField } from '../../domain/fields.js';
import { createFieldError } from '../errors.js';

const PAGE_SIZE = 20;

/**
 * @typedef {object} SortKey
 * @property {string} column The column to order by. Rows must carry it under its unqualified name.
 * @property {keyof typeof CURSOR_VALUE_SCHEMAS} type
 */

const CURSOR_VALUE_SCHEMAS = {
  timestamp: z.iso.datetime({ precision: 3 }).regex(/^[12]/),
  uuid: z.guid(),
  slug: slugField,
  integer: z.int32(),
  number: z.number(),
};

/** The usual order of a table. The id breaks ties, so equal timestamps cannot skip rows. */
export function getCreationSortKeys(table) {
  return [
    { column: `${table}.createdAt`, type: 'timestamp' },
    { column: `${table}.id`, type: 'uuid' },
  ];
}

function encodeCursor(row, sortKeys) {
  const values = sortKeys.map(({ column }) => row[column.split('.').at(-1)]);
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

export function decodeCursor(cursor, sortKeys) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return sortKeys.map(({ type }, index) => CURSOR_VALUE_SCHEMAS[type].parse(values[index]));
  } catch {
    throw createFieldError('cursor', 'invalid');
  }
}

/** Selects one row more than a page, which tells `buildPage` whether another page follows. */
export function limitToPage(query, { sortKeys, direction = 'desc', cursorValues }) {
  const pageQuery = sortKeys
    .reduce((ordered, { column }) => ordered.orderBy(column, direction), query)
    .limit(sql.lit(PAGE_SIZE + 1));
  if (!cursorValues) return pageQuery;

  const columns = sql.join(sortKeys.map(({ column }) => sql.ref(column)));
  const operator = direction === 'desc' ? '<' : '>';
  return pageQuery.where(sql`(${columns})`, operator, sql`(${sql.join(cursorValues)})`);
}

export function buildPage(rows, sortKeys) {
  const items = rows.slice(0, PAGE_SIZE);
  const nextCursor = rows.length > PAGE_SIZE ? encodeCursor(items.at(-1), sortKeys) : null;
  return { items, nextCursor };
}

/**
 * Runs a Kysely select with keyset paging and resolves to `{ items, nextCursor }`.
 * @param {{ sortKeys: SortKey[], direction?: 'asc' | 'desc', cursor?: string }} options
 */
export async function fetchPage(query, { sortKeys, direction, cursor }) {
  const cursorValues = cursor ? decodeCursor(cursor, sortKeys) : null;
  const rows = await limitToPage(query, { sortKeys, direction, cursorValues }).execute();
  return buildPage(rows, sortKeys);
}
