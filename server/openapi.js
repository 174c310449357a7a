import fastifySwagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';

import { registerApi } from './api.js';
import { errorSchema } from './http/schemas.js';

function describeRoute({ schema, route, ...context }) {
  const documentedSchema = schema && {
    ...schema,
    tags: [route.url.split('/')[1]],
    security: route.config?.isPublic ? [] : [{ bearerToken: [] }],
    response: { ...schema.response, default: errorSchema },
  };
  return jsonSchemaTransform({ ...context, route, schema: documentedSchema });
}

/** Named schemas describe only replies, so their generated input variants are never referenced. */
function removeInputSchemas(document) {
  const { schemas } = document.components;
  const entries = Object.entries(schemas).filter(([name]) => !name.endsWith('Input'));
  return {
    ...document,
    components: { ...document.components, schemas: Object.fromEntries(entries) },
  };
}

/** Describes the JSON API from its route schemas. No handler runs, so no service is needed. */
export async function buildOpenApiDocument() {
  const app = Fastify({ exposeHeadRoutes: false });
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Dochak API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
    transformObject: (document) => removeInputSchemas(jsonSchemaTransformObject(document)),
  });
  await app.register(registerApi, { services: {}, settings: { isHttps: true } });
  await app.ready();
  return app.swagger();
}
