import { io } from 'socket.io-client';

/**
 * Calls `onChange` after each committed change to the venue.
 * @returns {() => void} Closes the socket.
 */
export function subscribeToVenue({ apiUrl, venueId, onChange }) {
  // Long polling needs sticky sessions, which the server's workers do not have.
  const socket = io(apiUrl, { transports: ['websocket'], forceNew: true });
  // The server forgets subscriptions on disconnect, and `connect` also fires on each reconnect.
  socket.on('connect', () => socket.emit('subscribe', { venueId }));
  socket.on('venue_changed', onChange);
  return () => socket.disconnect();
}
