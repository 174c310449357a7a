import { chatReplySchema, messageReplySchema } from './schemas.js';
import { createIntegerField, makeOptional } from '../../../domain/fields.js';
import { createPageSchema, idParamsSchema, pageQuerySchema } from '../../http/schemas.js';

const MAX_SEQ = 2 ** 31 - 1;

export async function registerChatRoutes(app, { services }) {
  const { chats, messages } = services;

  app.get('/chats', {
    schema: {
      summary: 'List your chats, most recently active first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(chatReplySchema) },
    },
    handler: ({ user, query }) => chats.list(user, query),
  });

  app.get('/chats/:id', {
    schema: { summary: 'Get a chat', params: idParamsSchema, response: { 200: chatReplySchema } },
    handler: ({ user, params }) => chats.get(user, params.id),
  });

  app.get('/chats/:id/messages', {
    schema: {
      summary: 'List messages newest first, or oldest first after afterSeq',
      params: idParamsSchema,
      querystring: pageQuerySchema.extend({
        afterSeq: makeOptional(createIntegerField({ min: 0, max: MAX_SEQ })),
      }),
      response: { 200: createPageSchema(messageReplySchema) },
    },
    handler: ({ user, params, query }) => messages.list(user, params.id, query),
  });
}
