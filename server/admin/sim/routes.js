import { z } from 'zod';

import { addDays, getSeoulDate } from '../../../domain/dates.js';
import { dateField } from '../../../domain/fields.js';
import { isOpenAt } from '../../../domain/sim-application.js';
import {
  canOperatorAmend,
  getOperatorMoves,
  getTrackerStates,
} from '../../../domain/sim-states.js';
import { createFormHandler, getRecordId, listQuerySchema } from '../forms.js';
import { buildUrl } from '../urls.js';
import {
  countApplicationsByFilter,
  findAccount,
  listApplications,
  listArrivals,
  listHistory,
  listPickupPointChoices,
  normalizePickupCode,
  STATES_BY_FILTER,
} from './queries.js';

const queueQuerySchema = listQuerySchema.extend({
  filter: z.enum(Object.keys(STATES_BY_FILTER)).optional().catch(undefined),
});

/** The address of an application's pane, beside the list that the operator was looking at. */
function buildDetailUrl(request, parameters) {
  const listQuery = queueQuerySchema.parse(request.query);
  return buildUrl(`/admin/sim/${getRecordId(request)}`, { ...listQuery, ...parameters });
}

/** A form is flat, so its address fields carry their path in their names. */
function nestDeliveryFields(form) {
  const { 'delivery.postcode': postcode, 'delivery.street': street, 'delivery.unit': unit } = form;
  return postcode === undefined ? form : { ...form, delivery: { postcode, street, unit } };
}

function groupByPickupPoint(arrivals) {
  const groupsById = new Map();
  for (const arrival of arrivals) {
    const { pickupPointId, pickupPointName: name, terminal, opensAt, closesAt } = arrival;
    if (!groupsById.has(pickupPointId)) {
      groupsById.set(pickupPointId, { name, terminal, opensAt, closesAt, arrivals: [] });
    }
    const isOutsideHours = !isOpenAt(arrival, arrival.arrivalTime);
    groupsById.get(pickupPointId).arrivals.push({ ...arrival, isOutsideHours });
  }
  return [...groupsById.values()];
}

export function registerSimRoutes(app, { services, db, getNow }) {
  async function loadDetail(id) {
    const application = await services.simApplications.getForOperator(id);
    const [account, history, pickupPoints] = await Promise.all([
      findAccount(db, application.userId),
      listHistory(db, id),
      listPickupPointChoices(db, application),
    ]);
    return {
      application,
      account,
      history,
      pickupPoints,
      trackerStates: getTrackerStates(application.fulfilment),
      moves: getOperatorMoves(application),
      canAmend: canOperatorAmend(application),
    };
  }

  async function loadQueue(request) {
    const listQuery = queueQuerySchema.parse(request.query);
    const filter = listQuery.filter ?? 'all';
    const [page, counts] = await Promise.all([
      listApplications(db, { ...listQuery, filter }),
      countApplicationsByFilter(db),
    ]);
    return { listQuery, filter, page, counts };
  }

  async function renderDetail(request, reply, data) {
    const id = getRecordId(request);
    const [queue, detail] = await Promise.all([loadQueue(request), loadDetail(id)]);
    const pageUrl = buildDetailUrl(request);
    return reply.renderPage('sim/queue', { ...queue, detail, pageUrl, ...data });
  }

  function registerDetailForm(action, notice, submitForm) {
    const handler = createFormHandler({
      async submit(request) {
        await submitForm(request.operator, getRecordId(request), request.body);
        return buildDetailUrl(request, { notice });
      },
      renderForm: (request, reply, refusal) => renderDetail(request, reply, { refusal, action }),
    });
    app.post(`/sim/:id/${action}`, handler);
  }

  app.get('/sim', async (request, reply) => {
    const queue = await loadQueue(request);
    // A scanned or typed pickup code opens its application at once.
    const pickupCode = normalizePickupCode(queue.listQuery.q);
    const match = queue.page.items.find((row) => row.pickupCode === pickupCode);
    const pane = match && { detail: await loadDetail(match.id), isOpenedBySearch: true };
    return reply.renderPage('sim/queue', { ...queue, ...pane });
  });

  app.get('/sim/:id', (request, reply) => renderDetail(request, reply));

  registerDetailForm('move', 'moved', services.simOperations.move);
  registerDetailForm('amend', 'amended', (operator, id, form) =>
    services.simOperations.amend(operator, id, nestDeliveryFields(form)),
  );

  // Answers with the page instead of redirecting, so that every sight of the number is logged.
  app.post('/sim/:id/reveal', async (request, reply) => {
    const id = getRecordId(request);
    const revealedIdNumber = await services.simOperations.revealIdNumber(request.operator, id);
    return renderDetail(request, reply, { revealedIdNumber });
  });

  app.get('/arrivals', async (request, reply) => {
    const today = getSeoulDate(getNow());
    const date = dateField.catch(today).parse(request.query.date);
    return reply.renderPage('sim/arrivals', {
      date,
      isToday: date === today,
      previousDate: addDays(date, -1),
      nextDate: addDays(date, 1),
      pickupPoints: groupByPickupPoint(await listArrivals(db, date)),
    });
  });
}
