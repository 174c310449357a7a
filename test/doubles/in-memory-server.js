import { randomUUID } from 'node:crypto';

import { createChatEmitter } from './chat-emitter.js';
import { codeRequestSchema, codeVerificationSchema, profileSchema } from '../../domain/account.js';
import { getApplyErrorCode, jobApplicationSchema } from '../../domain/job-applications.js';
import { getMinimumWageKrw } from '../../domain/minimum-wage.js';

function createRefusal(code) {
  return Object.assign(new Error(`Refused with code ${code}`), { code });
}

const createPage = (items) => ({ items, nextCursor: null });
const createRecord = (fields) => ({
  id: randomUUID(),
  createdAt: new Date().toISOString(),
  ...fields,
});

function findRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw createRefusal('not_found');
  return record;
}

function createRoutes(state) {
  return {
    'GET /config': () => ({
      providers: { payments: true, esim: true, translator: true, cardReader: true },
      minimumWageKrw: getMinimumWageKrw(new Date()),
    }),
    'POST /auth/request': ({ body }) => codeRequestSchema.parse(body),
    'POST /auth/verify': ({ body }) => {
      if (codeVerificationSchema.parse(body).code !== state.signInCode)
        throw createRefusal('code_invalid');
      state.token = randomUUID();
      return { token: state.token, user: state.user };
    },
    'POST /auth/sign-out': () => (state.token = null),
    'GET /me': () => state.user,
    'PATCH /me': ({ body }) => Object.assign(state.user, profileSchema.partial().parse(body)),
    'GET /me/summary': () => ({
      applicationCount: state.applications.length,
      unreadMessageCount: 0,
    }),
    'GET /sim/carriers': () => createPage([]),
    'GET /sim/plans': () => createPage(state.plans),
    'GET /sim/plans/:id': ({ id }) => findRecord(state.plans, id),
    'GET /sim/applications': () => createPage(state.simApplications),
    'POST /sim/scan': () => {
      if (!state.scanResult) throw createRefusal('unavailable');
      return state.scanResult;
    },
    'GET /jobs': () => createPage(state.jobs),
    'GET /jobs/:id': ({ id }) => findRecord(state.jobs, id),
    'POST /jobs/:id/applications': ({ id, body }) => {
      const job = findRecord(state.jobs, id);
      const errorCode = getApplyErrorCode(job.status, state.user);
      if (errorCode) throw createRefusal(errorCode);
      state.applications.push(
        createRecord({ ...jobApplicationSchema.parse(body), job, state: 'submitted' }),
      );
      return state.applications.at(-1);
    },
    'GET /applications': () => createPage(state.applications),
    'GET /chats': () => createPage(state.chats),
    'GET /chats/:id': ({ id }) => findRecord(state.chats, id),
    'GET /chats/:id/messages': () => createPage(state.messages.toReversed()),
    'POST /uploads': () => ({ url: `/uploads/${randomUUID()}` }),
    'GET /posts': () => createPage([]),
    'GET /esim/orders': () => createPage(state.esimOrders),
    'GET /esim/orders/:id': ({ id }) => findRecord(state.esimOrders, id),
  };
}

/**
 * The API for one user, held in `state`, with the routes that the tests in test/app call.
 * It reaches the app as an axios adapter and a socket factory.
 */
export function createInMemoryServer(state) {
  const routes = Object.entries(createRoutes(state));
  const requests = [];

  function handleRequest({ method, url, headers, data }) {
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    requests.push({ route, body });
    const isOpen = ['/config', '/auth/request', '/auth/verify'].includes(url);
    if (!isOpen && headers.Authorization !== `Bearer ${state.token}`)
      throw createRefusal('unauthorized');

    for (const [pattern, handleRoute] of routes) {
      const match = new RegExp(`^${pattern.replace(':id', '([^/]+)')}$`).exec(route);
      if (match) return handleRoute({ id: match[1], body });
    }
    throw createRefusal('not_found');
  }

  async function httpAdapter(config) {
    try {
      return { status: 200, data: JSON.stringify(handleRequest(config)) };
    } catch (error) {
      const data = { code: error.code ?? 'invalid', message: error.message };
      throw Object.assign(error, { response: { data } });
    }
  }

  function storeMessage(input) {
    if (findRecord(state.chats, input.channelId).isClosed) throw createRefusal('chat_closed');
    if (!state.messages.some(({ clientId }) => clientId === input.clientId)) {
      state.messages.push(
        createRecord({ ...input, seq: state.messages.length + 1, senderId: state.user.id }),
      );
    }
    return state.messages.find(({ clientId }) => clientId === input.clientId);
  }

  return { state, requests, httpAdapter, createSocket: () => createChatEmitter(storeMessage) };
}
