import { z } from 'zod';

import { countryField } from '../../../domain/countries.js';
import { ESIM_STATES, esimOrderSchema, UNSETTLED_ESIM_STATES } from '../../../domain/esim.js';
import { makeOptional } from '../../../domain/fields.js';
import { PAYMENT_STATES } from '../../../domain/payments.js';
import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  requiredIdempotencySchema,
  timestampField,
  uuidField,
} from '../../http/schemas.js';

const packageSchema = z.object({
  id: z.string(),
  countryCode: z.string(),
  dataGb: z.number(),
  days: z.int(),
  priceKrw: z.int(),
});

const orderReplySchema = packageSchema
  .extend({
    id: uuidField,
    userId: uuidField,
    packageId: z.string(),
    paymentId: z.string().nullable(),
    state: z.enum(ESIM_STATES),
    paymentState: z.enum(PAYMENT_STATES),
    iccid: z.string().nullable(),
    activationCode: z.string().nullable(),
    usedMb: z.int(),
    totalMb: z.int(),
    expiresAt: timestampField.nullable(),
    usageCheckedAt: timestampField.nullable(),
    createdAt: timestampField,
  })
  .meta({ id: 'EsimOrder' });

export async function registerEsimRoutes(app, { services }) {
  const { esimCatalogue, esimOrders } = services;

  app.get('/esim/countries', {
    schema: {
      summary: 'List every destination, most bought first',
      response: {
        200: createPageSchema(z.object({ countryCode: z.string(), minPriceKrw: z.int() })),
      },
    },
    handler: () => esimCatalogue.listCountries(),
  });

  app.get('/esim/packages', {
    schema: {
      summary: 'List packages, smallest first',
      querystring: pageQuerySchema.extend({ countryCode: makeOptional(countryField) }),
      response: { 200: createPageSchema(packageSchema) },
    },
    handler: ({ query }) => esimCatalogue.listPackages(query),
  });

  app.get('/esim/orders', {
    schema: {
      summary: 'List your eSIMs, newest first, refreshing their usage',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(orderReplySchema) },
    },
    handler: ({ user, query }) => esimOrders.list(user, query),
  });

  app.post('/esim/orders', {
    schema: {
      summary: 'Buy an eSIM; 202 while the outcome is unknown',
      headers: requiredIdempotencySchema,
      body: esimOrderSchema,
      response: { 201: orderReplySchema, 202: orderReplySchema },
    },
    async handler({ user, body, headers }, reply) {
      const order = await esimOrders.buy(user, body, headers['idempotency-key']);
      return reply.code(UNSETTLED_ESIM_STATES.includes(order.state) ? 202 : 201).send(order);
    },
  });

  const recordSchema = { params: idParamsSchema, response: { 200: orderReplySchema } };

  app.get('/esim/orders/:id', {
    schema: { summary: 'Get your eSIM, refreshing its usage', ...recordSchema },
    handler: ({ user, params }) => esimOrders.get(user, params.id),
  });

  app.post('/esim/orders/:id/installed', {
    schema: { summary: 'Confirm that the eSIM is installed', ...recordSchema },
    handler: ({ user, params }) => esimOrders.markInstalled(user, params.id),
  });
}
