import { z } from 'zod';

import {
  carrierSchema,
  pickupPointSchema,
  planSchema,
  scanResultSchema,
  simApplicationReplySchema,
} from './schemas.js';
import { makeOptional, slugField } from '../../../domain/fields.js';
import { simApplicationSchema } from '../../../domain/sim-application.js';
import { photoRequestSchema, readPhotoPart } from '../../http/photo-part.js';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  requiredIdempotencySchema,
} from '../../http/schemas.js';

export async function registerSimRoutes(app, { services }) {
  const { cardScanner, simApplications, simCatalogue } = services;

  app.get('/sim/carriers', {
    schema: {
      summary: 'List the carriers that have an active plan',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(carrierSchema) },
    },
    handler: ({ query }) => simCatalogue.listCarriers(query),
  });

  app.get('/sim/plans', {
    schema: {
      summary: 'List active plans, cheapest first',
      querystring: pageQuerySchema.extend({ carrierId: makeOptional(slugField) }),
      response: { 200: createPageSchema(planSchema) },
    },
    handler: ({ query }) => simCatalogue.listPlans(query),
  });

  app.get('/sim/plans/:id', {
    schema: {
      summary: 'Get a plan',
      params: z.object({ id: slugField }),
      response: { 200: planSchema },
    },
    handler: ({ params }) => simCatalogue.getPlan(params.id),
  });

  app.get('/sim/pickup-points', {
    schema: {
      summary: 'List stores and airport counters',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(pickupPointSchema) },
    },
    handler: ({ query }) => simCatalogue.listPickupPoints(query),
  });

  app.post('/sim/scan', {
    schema: {
      summary: 'Read a photo of a residence card; the four fields are null when unsure',
      ...photoRequestSchema,
      response: { 200: scanResultSchema },
    },
    handler: async (request) => cardScanner.scanCard(request.user, await readPhotoPart(request)),
  });

  app.get('/sim/applications', {
    schema: {
      summary: 'List your SIM applications, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(simApplicationReplySchema) },
    },
    handler: ({ user, query }) => simApplications.list(user, query),
  });

  app.post('/sim/applications', {
    schema: {
      summary: 'Apply for a SIM and pay its fee; 202 while the payment is unknown',
      headers: requiredIdempotencySchema,
      body: simApplicationSchema,
      response: { 201: simApplicationReplySchema, 202: simApplicationReplySchema },
    },
    async handler({ user, body, headers }, reply) {
      const application = await simApplications.submit(user, body, headers['idempotency-key']);
      return reply.code(application.state === 'pending_payment' ? 202 : 201).send(application);
    },
  });

  const recordSchema = { params: idParamsSchema, response: { 200: simApplicationReplySchema } };

  app.get('/sim/applications/:id', {
    schema: { summary: 'Get your SIM application', ...recordSchema },
    handler: ({ user, params }) => simApplications.get(user, params.id),
  });

  app.post('/sim/applications/:id/cancel', {
    schema: { summary: 'Cancel a submitted application and refund its fee', ...recordSchema },
    handler: ({ user, params }) => simApplications.cancel(user, params.id),
  });

  app.post('/sim/applications/:id/received', {
    schema: { summary: 'Tell staff that a shipped SIM has arrived', ...recordSchema },
    handler: ({ user, params }) => simApplications.confirmReceipt(user, params.id),
  });
}
