import pLimit from 'p-limit';

import { channelEventSchema, messageSchema } from '../../../domain/chat.js';
import { AppError, parseInput } from '../../errors.js';
import { describeError, getRequestLanguage } from '../../http/errors.js';

const MAX_QUEUED_EVENTS = 1000;

/** The events that a client may emit. Each resolves to the payload of its acknowledgement. */
export const SOCKET_EVENT_HANDLERS = {
  // Messages reach every socket of a party, so joining only checks access and reports progress.
  async join(services, user, payload) {
    const { channelId } = parseInput(channelEventSchema, payload);
    return { seq: await services.messages.getLastSeq(user, channelId) };
  },

  async message(services, user, payload) {
    const { seq } = await services.messages.send(user, parseInput(messageSchema, payload));
    return { seq };
  },

  async read(services, user, payload) {
    const { channelId } = parseInput(channelEventSchema, payload);
    return { seq: await services.unreadMessages.markRead(user, channelId) };
  },
};

export function registerChatSocket({ realtime, services, logger }) {
  const runningEvents = new Set();

  /** Runs for the handshake and for every event, so a revoked token stops working at once. */
  async function authenticate(socket) {
    const session = await services.sessions.authenticate(socket.handshake.auth.token, 'app');
    if (!session) throw new AppError('unauthorized');
    socket.data.session = session;
    return session.user;
  }

  function describeFailure(socket, error) {
    const { headers } = socket.handshake;
    const language = getRequestLanguage({ headers, user: socket.data.session?.user });
    const { statusCode, body } = describeError(error, language);
    if (statusCode >= 500) logger.error({ err: error }, 'Socket event failed');
    return body;
  }

  async function handleEvent(socket, event, [payload, callback]) {
    const result = await authenticate(socket)
      .then((user) => SOCKET_EVENT_HANDLERS[event](services, user, payload))
      .catch((error) => ({ error: describeFailure(socket, error) }));

    if (event === 'message') {
      const clientId = typeof payload?.clientId === 'string' ? payload.clientId : null;
      socket.emit('message:ack', { clientId, ...result });
    }
    if (typeof callback === 'function') callback(result);
    if (result.error?.code === 'unauthorized') socket.disconnect(true);
  }

  realtime.io.use((socket, next) => {
    authenticate(socket).then(
      () => next(),
      (error) => {
        const { code, message } = describeFailure(socket, error);
        next(Object.assign(new Error(message), { data: { code } }));
      },
    );
  });

  realtime.io.on('connection', (socket) => {
    realtime.subscribeSocket(socket, socket.data.session);
    // A revocation during the handshake found no room to disconnect, so check once more.
    authenticate(socket).catch(() => socket.conn.close());

    // One event at a time keeps a client's messages in the order that it sent them.
    const enqueue = pLimit(1);
    socket.on('disconnect', () => enqueue.clearQueue());
    socket.onAny((event, ...parameters) => {
      if (!Object.hasOwn(SOCKET_EVENT_HANDLERS, event)) return;
      if (enqueue.pendingCount >= MAX_QUEUED_EVENTS) {
        socket.conn.close();
        return;
      }
      enqueue(async () => {
        const handling = handleEvent(socket, event, parameters);
        runningEvents.add(handling);
        await handling;
        runningEvents.delete(handling);
      });
    });
  });

  return { waitUntilIdle: () => Promise.all(runningEvents) };
}
