import { z } from 'zod';

import { REPORT_TARGET_TYPES, reportSchema } from '../../../domain/reports.js';
import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  timestampField,
  uuidField,
} from '../../http/schemas.js';

const reportReplySchema = z.object({
  id: uuidField,
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: uuidField,
  reporterId: uuidField,
  reason: z.string(),
  createdAt: timestampField,
});

const userIdSchema = z.object({ userId: idParamsSchema.shape.id });

const blockedUserSchema = z.object({
  id: uuidField,
  displayName: z.string().nullable(),
  createdAt: timestampField,
});

export async function registerModerationRoutes(app, { services }) {
  const { blocks, reports } = services;

  app.post('/reports', {
    schema: {
      summary: 'Report a post, comment, job or user',
      body: reportSchema,
      response: { 201: reportReplySchema },
    },
    handler: async ({ user, body }, reply) =>
      reply.code(201).send(await reports.create(user, body)),
  });

  app.get('/blocks', {
    schema: {
      summary: 'List the users you have blocked',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(blockedUserSchema) },
    },
    handler: ({ user, query }) => blocks.list(user, query),
  });

  app.post('/blocks', {
    schema: { summary: 'Block a user', body: userIdSchema, response: { 201: blockedUserSchema } },
    handler: async ({ user, body }, reply) =>
      reply.code(201).send(await blocks.create(user, body.userId)),
  });

  app.delete('/blocks/:userId', {
    schema: { summary: 'Unblock a user', params: userIdSchema, response: { 204: noContentSchema } },
    async handler({ user, params }, reply) {
      await blocks.delete(user, params.userId);
      return reply.code(204).send();
    },
  });
}
