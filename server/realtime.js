import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';

import { createPool } from './db/database.js';

const MAX_EVENT_BYTES = 100_000;

// One connection listens. The other publishes, which keeps events in order.
const ADAPTER_POOL_SIZE = 2;

const getUserRoom = (userId) => `user:${userId}`;
const getSessionRoom = (sessionId) => `session:${sessionId}`;

/** The Socket.IO server. Its events reach the sockets of every process through PostgreSQL. */
export function createRealtime({ settings, logger }) {
  const pool = createPool({ databaseUrl: settings.databaseUrl, size: ADAPTER_POOL_SIZE, logger });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_EVENT_BYTES,
    adapter: createAdapter(
      { query: (text, values) => pool.query(text, values), connect: connectListener },
      { errorHandler: (error) => logger.warn({ err: error }, 'Socket fan-out failed') },
    ),
  });

  async function connectListener() {
    const client = await pool.connect();
    // The adapter replaces a lost connection without returning it to the pool.
    client.once('end', () => client.release(true));
    // Sockets missed events while nothing listened. Reconnecting makes the app catch up.
    for (const socket of io.sockets.sockets.values()) socket.conn.close();
    return client;
  }

  return {
    io,

    subscribeSocket(socket, { sessionId, user }) {
      socket.join([getUserRoom(user.id), getSessionRoom(sessionId)]);
    },

    emitToUser(userId, event, payload) {
      io.to(getUserRoom(userId)).emit(event, payload);
    },

    disconnectUser(userId) {
      io.in(getUserRoom(userId)).disconnectSockets(true);
    },

    disconnectSession(sessionId) {
      io.in(getSessionRoom(sessionId)).disconnectSockets(true);
    },

    /** Closes this process's transports and refuses new ones. Clients reconnect elsewhere. */
    stopAccepting() {
      io.engine.use((request, response, next) => next(new Error('The server is shutting down')));
      io.engine.close();
    },

    async close() {
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
