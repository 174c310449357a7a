import { existsSync } from 'node:fs';
import path from 'node:path';

import fastifyStatic from '@fastify/static';

import { sendNotFound } from './errors.js';
import { addSecurityHeaders } from './security-headers.js';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(reply, filePath) {
  const isImmutable = HASHED_FILE_NAME.test(path.basename(filePath));
  reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

function buildDirectives({ webApiUrl, sentryDsn }) {
  const apiOrigin = new URL(webApiUrl).origin;
  const socketOrigin = apiOrigin.replace(/^http/, 'ws');
  const sentryOrigins = sentryDsn ? [new URL(sentryDsn).origin] : [];
  const photoSources = ["'self'", 'blob:', 'data:', apiOrigin];
  return {
    // react-native-web injects its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    fontSrc: ["'self'", 'data:'],
    imgSrc: photoSources,
    connectSrc: [...photoSources, socketOrigin, ...sentryOrigins],
    frameSrc: ["'self'", apiOrigin],
  };
}

/** Serves the web build. A path without a file extension is a screen, and gets index.html. */
export async function registerWebApp(app, { settings }) {
  addSecurityHeaders(app, settings, { directives: buildDirectives(settings) });
  await app.register(fastifyStatic, {
    root: settings.webBuildDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheHeaders,
    suppressWarning: true,
  });

  app.get('/', (request, reply) => reply.sendFile('index.html'));
  app.setNotFoundHandler((request, reply) => {
    const [pathname] = request.url.split('?');
    const isScreen = ['GET', 'HEAD'].includes(request.method) && path.extname(pathname) === '';
    const hasBuild = existsSync(path.join(settings.webBuildDirectory, 'index.html'));
    return isScreen && hasBuild ? reply.sendFile('index.html') : sendNotFound(request, reply);
  });
}
