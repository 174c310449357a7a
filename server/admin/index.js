import fastifyCookie from '@fastify/cookie';
import fastifyCsrfProtection from '@fastify/csrf-protection';
import fastifyFormbody from '@fastify/formbody';

import { registerAssets } from './assets.js';
import { addSecurityHeaders } from '../http/security-headers.js';
import { registerCatalogueRoutes } from './catalogue/routes.js';
import { registerPurchaseRoutes } from './purchases/routes.js';
import { addRendering } from './rendering.js';
import { registerReportRoutes } from './reports/routes.js';
import { registerSetupRoutes } from './setup.js';
import { addOperatorGuard, registerSignInRoutes, registerSignOutRoute } from './sign-in.js';
import { registerSimRoutes } from './sim/routes.js';

async function registerOperatorPages(app, context) {
  addOperatorGuard(app, context);
  registerSignOutRoute(app, context);
  registerSetupRoutes(app, context);
  registerSimRoutes(app, context);
  registerReportRoutes(app, context);
  registerPurchaseRoutes(app, context);
  registerCatalogueRoutes(app, context);
}

async function registerPages(app, context) {
  app.addHook('preHandler', (request, reply, done) =>
    request.method === 'POST' ? app.csrfProtection(request, reply, done) : done(),
  );
  registerSignInRoutes(app, context);
  await app.register(registerOperatorPages, context);
}

/** The operators' web view. It must be registered with the prefix /admin. */
export async function registerAdmin(app, { services, db, settings, getNow }) {
  const cookieOptions = {
    path: '/admin',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.isHttps,
  };

  addSecurityHeaders(app, settings);
  app.removeAllContentTypeParsers();
  await app.register(fastifyFormbody);
  await app.register(fastifyCookie, {
    secret: services.keys.cookieSecret,
    parseOptions: cookieOptions,
  });
  await app.register(fastifyCsrfProtection, {
    cookieOpts: { ...cookieOptions, signed: true },
    getToken: (request) => request.body?._csrf,
  });
  addRendering(app, { db, getNow });

  await app.register(registerAssets);
  await app.register(registerPages, { services, db, getNow });
}
