import path from 'node:path';

import fastifyStatic from '@fastify/static';

const PROJECT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Serves the style sheets, and the fonts and images that the app uses too. */
export async function registerAssets(app) {
  await app.register(fastifyStatic, {
    prefix: '/assets/',
    root: [
      path.join(import.meta.dirname, 'styles'),
      path.join(PROJECT_DIRECTORY, 'public/fonts'),
      path.join(PROJECT_DIRECTORY, 'assets/images'),
    ],
  });
}
