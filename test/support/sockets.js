import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { waitUntil } from './wait.js';

/** Connects as `account` and records every event. Rejects when the handshake is refused. */
export async function connectSocket(server, { token }) {
  const options = { transports: ['websocket'], forceNew: true, reconnection: false };
  const socket = io(server.url, { ...options, auth: { token } });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  function getEvents(name) {
    return events.filter((event) => event.name === name).map(({ payload }) => payload);
  }

  return {
    socket,
    getEvents,
    waitForEvent: (name, isMatch = () => true) => waitUntil(() => getEvents(name).find(isMatch)),

    /** Emits `message` and resolves to its `message:ack`. */
    sendMessage({ clientId = randomUUID(), ...message }) {
      const ackCount = getEvents('message:ack').length;
      socket.emit('message', { clientId, ...message });
      const isNewAck = (ack, index) => index >= ackCount && ack.clientId === clientId;
      return waitUntil(() => getEvents('message:ack').find(isNewAck));
    },
  };
}
