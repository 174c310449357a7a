import { z } from 'zod';

import { TRANSLATED_RECORDS } from './service.js';
import { idParamsSchema, translationShape } from '../../http/schemas.js';

export async function registerTranslationRoutes(app, { services }) {
  app.get('/translations/:type/:id', {
    schema: {
      summary: "Wait for a record's translation into your language",
      params: idParamsSchema.extend({ type: z.enum(Object.keys(TRANSLATED_RECORDS)) }),
      response: { 200: z.object(translationShape) },
    },
    handler: ({ user, params }) =>
      services.translationLookup.getTranslation(user, params.type, params.id),
  });
}
