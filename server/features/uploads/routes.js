import { z } from 'zod';

import { photoRequestSchema, readPhotoPart } from '../../http/photo-part.js';
import { idParamsSchema } from '../../http/schemas.js';

export async function registerUploadRoutes(app, { services }) {
  const { uploads } = services;

  app.post('/uploads', {
    schema: {
      summary: 'Upload a photo for a post or a chat message',
      ...photoRequestSchema,
      response: { 201: z.object({ url: z.string() }) },
    },
    async handler(request, reply) {
      const photo = await readPhotoPart(request);
      return reply.code(201).send(await uploads.create(request.user, photo));
    },
  });

  app.get('/uploads/:id', {
    schema: {
      summary: 'Load a photo as JPEG',
      params: idParamsSchema,
      querystring: z.object({ size: z.enum(['full', 'thumbnail']).default('full') }),
      response: { 200: { content: { 'image/jpeg': { schema: z.file() } } } },
    },
    async handler({ user, params, query }, reply) {
      const jpeg = await uploads.getPhoto(user, params.id, query.size);
      reply.headers({ 'cache-control': 'private, max-age=86400', vary: 'authorization' });
      return reply.type('image/jpeg').send(jpeg);
    },
  });
}
