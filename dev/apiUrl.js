const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '5050';

/** Returns the address of the dev API, which runs on the same host as the bundler. */
export function buildApiUrl(hostname) {
  return `http://${hostname}:${API_PORT}`;
}
