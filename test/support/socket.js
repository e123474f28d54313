import { EventEmitter } from 'node:events';

const openSockets = new Set();

/** Stands in for socket.io-client: the in-memory server has no socket. */
export const socketClientMock = {
  io() {
    const serverEvents = new EventEmitter();
    const socket = {
      serverEvents,
      sentEvents: [],
      on: (name, listener) => serverEvents.on(name, listener),
      emit: (name, payload) => socket.sentEvents.push({ name, payload }),
      disconnect: () => openSockets.delete(socket),
    };
    openSockets.add(socket);
    return socket;
  },
};

/** Each socket has `serverEvents`, on which a test emits, and the app's `sentEvents`. */
export function getOpenSockets() {
  return [...openSockets];
}
