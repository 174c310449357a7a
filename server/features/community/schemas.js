import { z } from 'zod';

import { BOARDS } from '../../../domain/posts.js';
import { timestampField, translatedRecordShape, uuidField } from '../../http/schemas.js';

const contentSchema = z.object({
  id: uuidField,
  authorId: uuidField,
  authorName: z.string(),
  body: z.string(),
  hidden: z.boolean(),
  createdAt: timestampField,
  ...translatedRecordShape,
});

export const postReplySchema = contentSchema
  .extend({
    board: z.enum(BOARDS),
    title: z.string(),
    priceKrw: z.int().nullable(),
    isSold: z.boolean(),
    photoUrls: z.array(z.string()),
    commentCount: z.int(),
    updatedAt: timestampField,
  })
  .meta({ id: 'Post' });

export const commentReplySchema = contentSchema
  .extend({ postId: uuidField })
  .meta({ id: 'Comment' });
