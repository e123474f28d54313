import { io } from 'socket.io-client';

/**
 * Calls `onChange` after each committed change to the venue, and `onSubscribe` each time that
 * the subscription starts. The server does not replay the changes from before it.
 * @returns {() => void} Closes the socket.
 */
export function subscribeToVenue({ apiUrl, venueId, onSubscribe, onChange }) {
  // Long polling needs sticky sessions, which the server's workers do not have.
  const socket = io(apiUrl, { transports: ['websocket'], forceNew: true });
  // The server forgets subscriptions on disconnect, and `connect` also fires on each reconnect.
  socket.on('connect', () => {
    socket.emit('subscribe', { venueId });
    onSubscribe();
  });
  socket.on('venue_changed', onChange);
  return () => socket.disconnect();
}
