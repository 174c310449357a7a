import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';

import { registerAccountRoutes } from './features/account/routes.js';
import { registerApplicationRoutes } from './features/applications/routes.js';
import { registerAuthRoutes } from './features/auth/routes.js';
import { registerChatRoutes } from './features/chat/routes.js';
import { registerCommunityRoutes } from './features/community/routes.js';
import { registerConfigRoutes } from './features/config/routes.js';
import { registerEsimRoutes } from './features/esim/routes.js';
import { registerJobRoutes } from './features/jobs/routes.js';
import { registerModerationRoutes } from './features/moderation/routes.js';
import { registerSimRoutes } from './features/sim/routes.js';
import { registerTranslationRoutes } from './features/translation/routes.js';
import { registerUploadRoutes } from './features/uploads/routes.js';
import { addAccessGuard } from './http/guard.js';
import { MULTIPART_LIMITS } from './http/photo-part.js';
import { addSecurityHeaders } from './http/security-headers.js';
import { addSchemaValidation } from './http/validation.js';

const ROUTE_PLUGINS = [
  registerConfigRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerSimRoutes,
  registerJobRoutes,
  registerApplicationRoutes,
  registerChatRoutes,
  registerUploadRoutes,
  registerCommunityRoutes,
  registerTranslationRoutes,
  registerModerationRoutes,
  registerEsimRoutes,
];

/** The JSON API. It takes no cookies, only bearer tokens, so any origin may call it. */
export async function registerApi(app, { services, settings }) {
  addSecurityHeaders(app, settings);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await app.register(fastifyCors, {
    origin: '*',
    methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(fastifyMultipart, { limits: MULTIPART_LIMITS });
  addAccessGuard(app, services.sessions);
  addSchemaValidation(app);

  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, { services });
}
