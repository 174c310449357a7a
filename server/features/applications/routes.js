import { z } from 'zod';

import {
  APPLICANT_FILTERS,
  APPLICATION_STATES,
  jobApplicationSchema,
} from '../../../domain/job-applications.js';
import { EMPLOYER_ACCESS, MEMBER_ACCESS } from '../../http/guard.js';
import {
  createPageSchema,
  idParamsSchema,
  optionalIdempotencySchema,
  pageQuerySchema,
  timestampField,
  translatedRecordShape,
  uuidField,
} from '../../http/schemas.js';
import { jobReplySchema } from '../jobs/schemas.js';

const applicationReplySchema = z
  .object({
    id: uuidField,
    jobId: uuidField,
    job: jobReplySchema,
    applicantId: uuidField,
    applicantName: z.string(),
    message: z.string(),
    sharePhone: z.boolean(),
    phone: z.string().nullable(),
    viaPremium: z.boolean(),
    state: z.enum(APPLICATION_STATES),
    channelId: uuidField,
    createdAt: timestampField,
    updatedAt: timestampField,
    ...translatedRecordShape,
  })
  .meta({ id: 'Application' });

export async function registerApplicationRoutes(app, { services }) {
  const { applications } = services;

  app.get('/jobs/:id/applications', {
    config: EMPLOYER_ACCESS,
    schema: {
      summary: "List your job's applicants, marking new ones as viewed",
      params: idParamsSchema,
      querystring: pageQuerySchema.extend({ filter: z.enum(APPLICANT_FILTERS).optional() }),
      response: { 200: createPageSchema(applicationReplySchema) },
    },
    handler: ({ user, params, query }) => applications.listForJob(user, params.id, query),
  });

  app.post('/jobs/:id/applications', {
    config: MEMBER_ACCESS,
    schema: {
      summary: 'Apply for a job; a full one takes Premium members only',
      params: idParamsSchema,
      headers: optionalIdempotencySchema,
      body: jobApplicationSchema,
      response: { 201: applicationReplySchema },
    },
    async handler({ user, params, body, headers }, reply) {
      const key = headers['idempotency-key'];
      return reply.code(201).send(await applications.apply(user, params.id, body, key));
    },
  });

  app.get('/applications', {
    schema: {
      summary: 'List your job applications, newest first',
      querystring: pageQuerySchema,
      response: { 200: createPageSchema(applicationReplySchema) },
    },
    handler: ({ user, query }) => applications.listOwn(user, query),
  });

  const recordSchema = { params: idParamsSchema, response: { 200: applicationReplySchema } };

  app.post('/applications/:id/accept', {
    config: EMPLOYER_ACCESS,
    schema: { summary: 'Accept an applicant, raising the slots if needed', ...recordSchema },
    handler: ({ user, params }) => applications.decide(user, params.id, 'accepted'),
  });

  app.post('/applications/:id/reject', {
    config: EMPLOYER_ACCESS,
    schema: { summary: 'Reject an applicant', ...recordSchema },
    handler: ({ user, params }) => applications.decide(user, params.id, 'rejected'),
  });

  app.post('/applications/:id/withdraw', {
    config: MEMBER_ACCESS,
    schema: { summary: 'Withdraw your pending application', ...recordSchema },
    handler: ({ user, params }) => applications.withdraw(user, params.id),
  });
}
