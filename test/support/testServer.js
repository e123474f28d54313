import { cleanup } from '@testing-library/react-native';

import { startTestServer } from '../server';

/**
 * Starts an in-memory server before each test of the calling file and closes it afterwards.
 * @returns {Awaited<ReturnType<typeof startTestServer>>} The current test's server.
 */
export function setUpTestServer() {
  let server;
  beforeEach(async () => {
    server = await startTestServer();
  });
  afterEach(async () => {
    await cleanup();
    await server.close();
  });
  return new Proxy({}, { get: (_target, property) => server[property] });
}
