import fastifyCompress from '@fastify/compress';
import Fastify from 'fastify';

import { registerAdmin } from './admin/index.js';
import { registerApi } from './api.js';
import { registerChatSocket } from './features/chat/socket.js';
import { registerMapPage } from './features/map/routes.js';
import { sendError, sendNotFound } from './http/errors.js';
import { RequestLogController } from './http/request-log.js';
import { registerWebApp } from './http/web-app.js';

const BODY_MAX_BYTES = 256 * 1024;
const COMPRESSION_MIN_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 120_000;

async function registerPages(app, { services, db, settings, getNow }) {
  app.get('/', { exposeHeadRoute: true }, (request, reply) => reply.redirect('/app/'));
  await app.register(registerWebApp, { prefix: '/app', settings });
  await app.register(registerMapPage, { settings });
  await app.register(registerAdmin, { prefix: '/admin', services, db, settings, getNow });
}

/** Builds the HTTP and socket server without listening. */
export async function buildApp({ services, db, settings, getNow, logger, realtime }) {
  const app = Fastify({
    loggerInstance: logger,
    logController: new RequestLogController(),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_MAX_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // A request on a connection that is still open during shutdown is served like any other.
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => sendNotFound(request, reply),
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(sendNotFound);

  await app.register(fastifyCompress, {
    globalDecompression: false,
    threshold: COMPRESSION_MIN_BYTES,
  });
  await app.register(registerApi, { services, settings });
  await app.register(registerPages, { services, db, settings, getNow });

  realtime.io.attach(app.server);
  const chatSocket = registerChatSocket({ realtime, services, logger });
  app.addHook('preClose', async () => {
    // Otherwise a connection that is busy now would stay open, and idle, after its reply.
    app.server.keepAliveTimeout = 1;
    realtime.stopAccepting();
    await chatSocket.waitUntilIdle();
  });
  return app;
}
