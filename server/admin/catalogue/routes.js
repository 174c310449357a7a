import { sql } from 'kysely';
import { z } from 'zod';

import { slugField } from '../../../domain/fields.js';
import { matchesSearch } from '../../../domain/text.js';
import { fetchPage } from '../../db/paging.js';
import {
  assertNoViolations,
  createFieldError,
  createNotFoundError,
  parseInput,
} from '../../errors.js';
import { createFormHandler, getRecordId, listQuerySchema } from '../forms.js';
import { buildContainsPattern } from '../like-pattern.js';
import { buildUrl } from '../urls.js';
import { VIEW_HELPERS_BY_LANGUAGE } from '../view-helpers.js';
import { CATALOGUES } from './definitions.js';

const SORT_KEYS = [{ column: 'id', type: 'slug' }];

function registerCatalogue(app, db, catalogue) {
  const { name, table, titleField } = catalogue;
  const fieldEntries = Object.entries(catalogue.fields);
  const schema = z.object(
    Object.fromEntries(fieldEntries.map(([fieldName, field]) => [fieldName, field.schema])),
  );

  async function loadOptionsByField(language) {
    const context = { db, ...VIEW_HELPERS_BY_LANGUAGE[language] };
    const optionsByField = {};
    for (const [fieldName, { listOptions }] of fieldEntries) {
      if (listOptions) optionsByField[fieldName] = await listOptions(context);
    }
    return optionsByField;
  }

  /** A search finds the id, the title, or the label of a chosen option such as a country. */
  function listRecords({ q, cursor }, optionsByField) {
    const pattern = buildContainsPattern(q);
    const textMatches = ['id', titleField].map((field) => sql`${sql.ref(field)} ilike ${pattern}`);
    const optionMatches = Object.entries(optionsByField).map(([field, options]) => {
      const values = options
        .filter(({ label }) => matchesSearch([label], q))
        .map(({ value }) => value);
      return sql`${sql.ref(field)} = any(${values})`;
    });
    const query = db
      .selectFrom(table)
      .selectAll()
      .where(({ or }) => or([...textMatches, ...optionMatches]));
    return fetchPage(query, { sortKeys: SORT_KEYS, direction: 'asc', cursor });
  }

  /** `data.mode` opens the form: 'create', or 'edit' with a `record` or a `refusal`. */
  async function renderList(request, reply, data) {
    const listQuery = listQuerySchema.parse(request.query);
    const optionsByField = await loadOptionsByField(request.language);
    const page = await listRecords(listQuery, optionsByField);
    return reply.renderPage('catalogue/list', {
      catalogue,
      listQuery,
      page,
      optionsByField,
      ...data,
    });
  }

  function renderRefusal(request, reply, refusal) {
    const mode = request.body.mode === 'create' ? 'create' : 'edit';
    return renderList(request, reply, { mode, refusal });
  }

  async function assertOptionsExist(record, language) {
    const violations = Object.entries(await loadOptionsByField(language))
      .filter(([field, options]) => !options.some(({ value }) => value === record[field]))
      .map(([field]) => ({ field, rule: 'notOffered' }));
    assertNoViolations(violations);
  }

  /** Inserts or updates by id. The form for a new record refuses to overwrite another. */
  async function saveRecord({ body, language, url }) {
    const record = parseInput(schema, body);
    await assertOptionsExist(record, language);
    await db
      .insertInto(table)
      .values(record)
      .onConflict((conflict) =>
        body.mode === 'create' ? conflict.doNothing() : conflict.column('id').doUpdateSet(record),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => createFieldError('id', 'idTaken'));
    return buildUrl(url, { notice: 'saved' });
  }

  app.get(`/${name}`, (request, reply) =>
    renderList(request, reply, { mode: request.query.mode === 'create' ? 'create' : null }),
  );

  app.get(`/${name}/:id`, async (request, reply) => {
    const record = await db
      .selectFrom(table)
      .selectAll()
      .where('id', '=', getRecordId(request, slugField))
      .executeTakeFirstOrThrow(createNotFoundError);
    return renderList(request, reply, { mode: 'edit', record });
  });

  app.post(`/${name}`, createFormHandler({ submit: saveRecord, renderForm: renderRefusal }));
}

export function registerCatalogueRoutes(app, { db }) {
  for (const catalogue of CATALOGUES) registerCatalogue(app, db, catalogue);
}
