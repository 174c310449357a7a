import { z } from 'zod';

import { REPORT_REASONS, reportSchema } from '../../../domain/reports.js';
import { parseInput } from '../../errors.js';
import { TRANSLATED_RECORDS } from '../../features/translation/service.js';
import { createFormHandler, getRecordId, listQuerySchema } from '../forms.js';
import { buildUrl } from '../urls.js';
import { listReportedTargets, listSuspendedUsers, listTargetRecords } from './queries.js';

const ACTION_BY_DECISION = {
  restore: (moderation, operator, target) => moderation.restoreContent(operator, target),
  dismiss: (moderation, operator, target) => moderation.dismissReports(operator, target),
  remove: (moderation, operator, target) => moderation.removeContent(operator, target),
  takeDown: (moderation, operator, { targetId }) => moderation.takeDownJob(operator, targetId),
  suspend: (moderation, operator, { targetId }) => moderation.suspendUser(operator, targetId),
};

const decisionSchema = reportSchema
  .omit({ reason: true })
  .extend({ decision: z.enum(Object.keys(ACTION_BY_DECISION)) });

export function registerReportRoutes(app, { services, db }) {
  /** The page has no script to fill translations in later, so it waits for the missing ones. */
  async function attachTranslations(targetType, records, reader) {
    await services.translations.attachCached(targetType, records, reader);
    const pendingRecords = records.filter(({ translationState }) => translationState === 'pending');
    await Promise.all(
      pendingRecords.map((record) =>
        services.translations.attachAwaited(targetType, record, reader),
      ),
    );
  }

  async function loadRecords(targets, targetType, reader) {
    const targetsOfType = targets.filter((target) => target.targetType === targetType);
    const ids = targetsOfType.map(({ targetId }) => targetId);
    const records = await listTargetRecords(db, targetType, ids);
    if (targetType in TRANSLATED_RECORDS) await attachTranslations(targetType, records, reader);
    return records;
  }

  async function renderQueue(request, reply, refusal) {
    const listQuery = listQuerySchema.parse(request.query);
    const { items: targets, nextCursor } = await listReportedTargets(db, listQuery);

    const reader = { ...request.operator, language: request.language };
    const targetTypes = [...new Set(targets.map(({ targetType }) => targetType))];
    const records = await Promise.all(
      targetTypes.map((type) => loadRecords(targets, type, reader)),
    );
    const recordsById = new Map(records.flat().map((record) => [record.id, record]));
    const items = targets
      // Its author may have deleted a record between the two queries.
      .filter(({ targetId }) => recordsById.has(targetId))
      .map((target) => ({ ...target, record: recordsById.get(target.targetId) }));

    const page = { items, nextCursor };
    return reply.renderPage('reports/queue', { listQuery, page, refusal, REPORT_REASONS });
  }

  async function applyDecision({ operator, body, url }) {
    const { decision, ...target } = parseInput(decisionSchema, body);
    await ACTION_BY_DECISION[decision](services.moderation, operator, target);
    return buildUrl(url, { notice: decision === 'suspend' ? 'suspended' : 'decided' });
  }

  app.get('/reports', renderQueue);
  app.post('/reports', createFormHandler({ submit: applyDecision, renderForm: renderQueue }));

  app.get('/uploads/:id', async (request, reply) => {
    const { operator, query } = request;
    const jpeg = await services.uploads.getPhoto(operator, getRecordId(request), query.size);
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
  });

  app.get('/suspensions', async (request, reply) => {
    const listQuery = listQuerySchema.parse(request.query);
    const page = await listSuspendedUsers(db, listQuery);
    return reply.renderPage('reports/suspensions', { listQuery, page });
  });

  app.post('/suspensions/:id/lift', async (request, reply) => {
    await services.moderation.unsuspendUser(request.operator, getRecordId(request));
    return reply.redirect(buildUrl('/admin/suspensions', { notice: 'lifted' }), 303);
  });
}
