import { EventEmitter } from 'node:events';

import { messageSchema } from '../../domain/chat.js';

/**
 * An in-process stand-in for a Socket.IO client socket, which acknowledges each message.
 * `storeMessage` returns the stored record, or throws an error with a `code` to refuse it.
 */
export function createChatEmitter(storeMessage) {
  const events = new EventEmitter();

  function acknowledgeMessage({ clientId, ...payload }) {
    try {
      const message = storeMessage(messageSchema.parse({ clientId, ...payload }));
      events.emit('message', message);
      events.emit('message:ack', { clientId, seq: message.seq });
    } catch ({ code = 'invalid', message }) {
      events.emit('message:ack', { clientId, error: { code, message } });
    }
  }

  const socket = {
    connected: false,
    on: (event, listener) => events.on(event, listener),
    off: (event, listener) => events.off(event, listener),
    emit: (event, payload) => event === 'message' && acknowledgeMessage(payload),
    connect() {
      socket.connected = true;
      events.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      events.emit('disconnect', 'io client disconnect');
    },
  };
  return socket;
}
