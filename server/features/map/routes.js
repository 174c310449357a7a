import { createRequire } from 'node:module';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { Eta } from 'eta';
import { z } from 'zod';

import { buildOutlineMap } from './outline-map.js';
import { KOREA_BOUNDS } from '../../../domain/areas.js';
import { languageField } from '../../../domain/fields.js';
import { DEFAULT_LANGUAGE } from '../../../domain/languages.js';
import { parseInput } from '../../errors.js';
import { addSecurityHeaders } from '../../http/security-headers.js';
import { getText } from '../../locales/index.js';

const LEAFLET_DIRECTORY = path.dirname(createRequire(import.meta.url).resolve('leaflet'));
const CACHE_MAX_AGE_SECONDS = 86_400;
const OUTLINE_CREDIT = 'echarts-countries (ODbL) · SGIS';

const templates = new Eta({ views: path.join(import.meta.dirname, 'views'), cache: true });

const mapQuerySchema = z.object({
  lat: z.coerce.number().min(KOREA_BOUNDS.south).max(KOREA_BOUNDS.north),
  lng: z.coerce.number().min(KOREA_BOUNDS.west).max(KOREA_BOUNDS.east),
  approximate: z.stringbool().default(false),
  language: languageField.catch(DEFAULT_LANGUAGE),
});

function getTileSources({ mapTileUrl }) {
  if (!mapTileUrl) return [];
  const [origin] = /^https?:\/\/[^/]+/.exec(mapTileUrl);
  return [origin.replace('{s}', '*')];
}

/** The display-only map that the app embeds. It holds no user data, so any page may frame it. */
export async function registerMapPage(app, { settings }) {
  addSecurityHeaders(app, settings, {
    directives: { frameAncestors: null, imgSrc: ["'self'", 'data:', ...getTileSources(settings)] },
    xFrameOptions: false,
    // Tile hosts identify their customers by origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(fastifyStatic, {
    root: [path.join(import.meta.dirname, 'assets'), LEAFLET_DIRECTORY],
    prefix: '/map/assets/',
    maxAge: CACHE_MAX_AGE_SECONDS * 1000,
  });

  app.get('/map', (request, reply) => {
    const { approximate, language, ...position } = parseInput(mapQuerySchema, request.query);
    const page = templates.render('page', {
      language,
      position,
      isApproximate: approximate,
      title: getText(language, approximate ? 'map.approximate_location' : 'map.exact_location'),
      tileUrl: settings.mapTileUrl,
      outlineMap: settings.mapTileUrl ? null : buildOutlineMap(position, language),
      credit: settings.mapTileUrl ? settings.mapAttribution : OUTLINE_CREDIT,
    });
    reply.header('cache-control', `public, max-age=${CACHE_MAX_AGE_SECONDS}`);
    return reply.type('text/html; charset=utf-8').send(page);
  });
}
