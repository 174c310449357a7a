import { z } from 'zod';

import { APPLICATION_STATES } from '../../../domain/job-applications.js';
import { timestampField, translatedRecordShape, uuidField } from '../../http/schemas.js';
import { jobReplySchema } from '../jobs/schemas.js';

export const messageReplySchema = z
  .object({
    id: uuidField,
    channelId: uuidField,
    clientId: z.string(),
    seq: z.int(),
    senderId: uuidField.nullable(),
    text: z.string().nullable(),
    imageUrl: z.string().nullable(),
    createdAt: timestampField,
    ...translatedRecordShape,
  })
  .meta({ id: 'Message' });

export const chatReplySchema = z
  .object({
    id: uuidField,
    jobId: uuidField,
    applicantId: uuidField.nullable(),
    employerId: uuidField.nullable(),
    lastMessageAt: timestampField.nullable(),
    peer: z.object({ id: uuidField, displayName: z.string() }).nullable(),
    job: jobReplySchema,
    applicationState: z.enum(APPLICATION_STATES).nullable(),
    lastMessage: messageReplySchema.nullable(),
    unreadCount: z.int(),
    peerReadSeq: z.int(),
    isClosed: z.boolean(),
    isBlockedByMe: z.boolean(),
  })
  .meta({ id: 'Chat' });
