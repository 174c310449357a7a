import { z } from 'zod';

import { codeRequestSchema, codeVerificationSchema } from '../../../domain/account.js';
import { getRequestLanguage } from '../../http/errors.js';
import { PUBLIC_ACCESS, SESSION_ACCESS } from '../../http/guard.js';
import { noContentSchema } from '../../http/schemas.js';
import { userSchema } from '../account/schemas.js';

export async function registerAuthRoutes(app, { services }) {
  app.post('/auth/request', {
    config: PUBLIC_ACCESS,
    schema: {
      summary: 'E-mail a sign-in code',
      body: codeRequestSchema,
      response: { 200: z.object({ sent: z.literal(true) }) },
    },
    async handler(request) {
      const language = getRequestLanguage(request);
      const { body, ip } = request;
      await services.signIn.requestCode({ ...body, language, ip, audience: 'app' });
      return { sent: true };
    },
  });

  app.post('/auth/verify', {
    config: PUBLIC_ACCESS,
    schema: {
      summary: 'Exchange a sign-in code for a token',
      body: codeVerificationSchema,
      response: { 200: z.object({ token: z.string(), user: userSchema }) },
    },
    handler(request) {
      const language = getRequestLanguage(request);
      return services.signIn.verifyCode({ ...request.body, language, audience: 'app' });
    },
  });

  app.post('/auth/sign-out', {
    config: SESSION_ACCESS,
    schema: { summary: 'Revoke the token', response: { 204: noContentSchema } },
    async handler({ sessionId }, reply) {
      await services.sessions.revoke(sessionId);
      return reply.code(204).send();
    },
  });
}
