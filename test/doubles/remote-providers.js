// A PROVIDERS_MODULE for a forked server. It forwards each call to the parent process, whose
// provider doubles keep their state when the server is killed.
import { EventEmitter, once } from 'node:events';

const replies = new EventEmitter().setMaxListeners(Infinity);
let callCount = 0;

process.on('message', (reply) => replies.emit(reply.callId, reply));

function createRemoteMethod(provider, method) {
  return async (...parameters) => {
    const callId = String((callCount += 1));
    process.send({ callId, provider, method, parameters });
    const [{ result, errorMessage }] = await once(replies, callId);
    if (errorMessage) throw new Error(errorMessage);
    return result;
  };
}

function createRemoteProvider(provider, methods) {
  return Object.fromEntries(
    methods.map((method) => [method, createRemoteMethod(provider, method)]),
  );
}

export default {
  payments: createRemoteProvider('payments', ['pay', 'refund']),
  esim: createRemoteProvider('esim', ['provision', 'usage']),
  translator: createRemoteProvider('translator', ['translate']),
};
