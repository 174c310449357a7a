import { areaSchema, jobDetailSchema, jobFilterSchema, jobReplySchema } from './schemas.js';
import { AREAS } from '../../../domain/areas.js';
import { jobChangesSchema, jobSchema } from '../../../domain/jobs.js';
import { EMPLOYER_ACCESS } from '../../http/guard.js';
import {
  createPageSchema,
  idParamsSchema,
  optionalIdempotencySchema,
  pageQuerySchema,
} from '../../http/schemas.js';

export async function registerJobRoutes(app, { services }) {
  const { jobList, jobs } = services;

  app.get('/areas', {
    schema: { summary: 'List every area', response: { 200: createPageSchema(areaSchema) } },
    handler: ({ user }) => ({
      items: AREAS.map((area) => ({ ...area, name: area.names[user.language] })),
      nextCursor: null,
    }),
  });

  app.get('/jobs', {
    schema: {
      summary: 'List open and full jobs, newest first',
      querystring: jobFilterSchema,
      response: { 200: createPageSchema(jobReplySchema) },
    },
    handler: ({ user, query }) => jobList.listOpenJobs(user, query),
  });

  app.get('/me/jobs', {
    config: EMPLOYER_ACCESS,
    schema: {
      summary: 'List your job posts, closed ones included',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(jobDetailSchema) },
    },
    handler: ({ user, query }) => jobs.listOwn(user, query),
  });

  app.post('/jobs', {
    config: EMPLOYER_ACCESS,
    schema: {
      summary: 'Post a job',
      headers: optionalIdempotencySchema,
      body: jobSchema,
      response: { 201: jobDetailSchema },
    },
    handler: async ({ user, body, headers }, reply) =>
      reply.code(201).send(await jobs.create(user, body, headers['idempotency-key'])),
  });

  const recordSchema = { params: idParamsSchema, response: { 200: jobDetailSchema } };

  app.get('/jobs/:id', {
    schema: { summary: 'Get a job', ...recordSchema },
    handler: ({ user, params }) => jobs.get(user, params.id),
  });

  app.patch('/jobs/:id', {
    config: EMPLOYER_ACCESS,
    schema: { summary: 'Edit your job post', ...recordSchema, body: jobChangesSchema },
    handler: ({ user, params, body }) => jobs.update(user, params.id, body),
  });

  app.post('/jobs/:id/close', {
    config: EMPLOYER_ACCESS,
    schema: { summary: 'Close your job post for good', ...recordSchema },
    handler: ({ user, params }) => jobs.close(user, params.id),
  });
}
