import { z } from 'zod';

import { commentReplySchema, postReplySchema } from './schemas.js';
import { makeOptional } from '../../../domain/fields.js';
import { BOARDS, commentSchema, postChangesSchema, postSchema } from '../../../domain/posts.js';
import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  optionalIdempotencySchema,
  pageQuerySchema,
} from '../../http/schemas.js';

export async function registerCommunityRoutes(app, { services }) {
  const { comments, posts } = services;

  app.get('/posts', {
    schema: {
      summary: 'List posts, newest first',
      querystring: pageQuerySchema.extend({ board: makeOptional(z.enum(BOARDS)) }),
      response: { 200: createPageSchema(postReplySchema) },
    },
    handler: ({ user, query }) => posts.list(user, query),
  });

  app.get('/me/posts', {
    schema: {
      summary: 'List your posts, hidden ones included',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(postReplySchema) },
    },
    handler: ({ user, query }) => posts.listOwn(user, query),
  });

  app.post('/posts', {
    schema: {
      summary: 'Write a post',
      headers: optionalIdempotencySchema,
      body: postSchema,
      response: { 201: postReplySchema },
    },
    handler: async ({ user, body, headers }, reply) =>
      reply.code(201).send(await posts.create(user, body, headers['idempotency-key'])),
  });

  const recordSchema = { params: idParamsSchema, response: { 200: postReplySchema } };
  const deletionSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

  app.get('/posts/:id', {
    schema: { summary: 'Get a post, waiting for its translation', ...recordSchema },
    handler: ({ user, params }) => posts.get(user, params.id),
  });

  app.patch('/posts/:id', {
    schema: { summary: 'Edit your post or mark it sold', ...recordSchema, body: postChangesSchema },
    handler: ({ user, params, body }) => posts.update(user, params.id, body),
  });

  app.delete('/posts/:id', {
    schema: { summary: 'Delete your post', ...deletionSchema },
    async handler({ user, params }, reply) {
      await posts.delete(user, params.id);
      return reply.code(204).send();
    },
  });

  app.get('/posts/:id/comments', {
    schema: {
      summary: "List a post's comments, oldest first",
      params: idParamsSchema,
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(commentReplySchema) },
    },
    handler: ({ user, params, query }) => comments.list(user, params.id, query),
  });

  app.post('/posts/:id/comments', {
    schema: {
      summary: 'Comment on a post',
      params: idParamsSchema,
      headers: optionalIdempotencySchema,
      body: commentSchema,
      response: { 201: commentReplySchema },
    },
    async handler({ user, params, body, headers }, reply) {
      const key = headers['idempotency-key'];
      return reply.code(201).send(await comments.create(user, params.id, body, key));
    },
  });

  app.delete('/comments/:id', {
    schema: { summary: 'Delete your comment', ...deletionSchema },
    async handler({ user, params }, reply) {
      await comments.delete(user, params.id);
      return reply.code(204).send();
    },
  });
}
