import { z } from 'zod';

import { createTextField, makeOptional, photoUrlField } from './fields.js';
import { addRules, findMissingFields } from './validation.js';

export const MESSAGE_MAX_LENGTH = 2000;

export const channelEventSchema = z.object({ channelId: z.uuid() });

export const messageSchema = addRules(
  channelEventSchema.extend({
    clientId: z.string().regex(/^[\x21-\x7e]{1,100}$/),
    text: makeOptional(createTextField({ max: MESSAGE_MAX_LENGTH, isMultiline: true })),
    imageUrl: photoUrlField.nullish(),
  }),
  (message) => (message.imageUrl ? [] : findMissingFields(message, ['text'])),
);
