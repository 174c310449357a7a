import { subscribe } from 'node:diagnostics_channel';

import { setUpServer } from './fixture.js';
import { createMember } from '../support/accounts.js';
import { buildIdempotencyHeader } from '../support/records.js';

/** Like `setUpServer`, and adds `schemasByRoute` with every route that the server registered. */
export async function setUpServerWithRoutes(options) {
  const schemasByRoute = new Map();
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', ({ method: methods, url, schema }) => {
      for (const method of [methods].flat()) {
        if (!['HEAD', 'OPTIONS'].includes(method)) schemasByRoute.set(`${method} ${url}`, schema);
      }
    });
  });
  return { ...(await setUpServer(options)), schemasByRoute };
}

/** Runs a row's set-up. Resolves to the `owner`, `params` and `body` of a valid request. */
export async function prepareRequest(server, setUp) {
  const member = await createMember(server);
  return { owner: member, ...(await setUp?.(server, member)) };
}

/** Splits a route into its method and a path with `params` filled in. */
export function resolveRoute(route, params) {
  const [method, pattern] = route.split(' ');
  return { method, path: pattern.replace(/:(\w+)/g, (_, name) => params[name]) };
}

export function callRoute(client, route, { params, query = '', body, headers }) {
  const { method, path } = resolveRoute(route, params);
  return client.request(method, path + query, {
    body: ['POST', 'PATCH'].includes(method) ? body : undefined,
    headers: { ...buildIdempotencyHeader(), ...headers },
  });
}
