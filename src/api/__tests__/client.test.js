import { setUpTestServer } from '../../../test/support/testServer';
import { apiClient, configureApiClient, withToken } from '../client';

const server = setUpTestServer();
let token;
let onUnauthorized;

beforeEach(() => {
  token = server.createSession(server.addUser()).token;
  onUnauthorized = jest.fn();
  configureApiClient({ baseUrl: server.url, getToken: () => token, onUnauthorized });
});

test.each([
  ['network', 'network'],
  ['lostResponse', 'network'],
  [{ status: 500, code: 'internal_error' }, 'server'],
  [{ status: 429, code: 'rate_limited' }, 'server'],
  [{ status: 403, code: 'forbidden' }, 'refused'],
  [{ status: 401, code: 'unauthorized' }, 'unauthorized'],
])('classifies the fault %j as %s', async (fault, kind) => {
  server.failNext('GET /me', fault);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ name: 'ApiError', kind });
});

test('times out after 10 seconds by default', () => {
  expect(apiClient.defaults.timeout).toBe(10_000);
});

test('classifies an unanswered request as a timeout', async () => {
  server.failNext('GET /me', 'hang');

  await expect(apiClient.get('/me', { timeout: 50 })).rejects.toMatchObject({ kind: 'timeout' });
});

test('does not accept the HTML page of a captive portal as a response', async () => {
  const adapter = async (config) => ({ status: 200, data: '<html>Log in</html>', config });

  await expect(apiClient.post('/reports', {}, { adapter })).rejects.toMatchObject({
    kind: 'network',
  });
});

test('exposes the code and fields of a refusal', async () => {
  const fields = { comment: ['Too long.'] };
  server.failNext('GET /me', { status: 422, code: 'validation_failed', fields });

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code: 'validation_failed', fields });
});

test('reports a 401 for the current token', async () => {
  server.expireSessions();

  await expect(apiClient.get('/me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('does not report a 401 for an earlier token', async () => {
  await expect(apiClient.get('/me', withToken('earlier'))).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('repeats a multi-valued parameter', () => {
  const uri = apiClient.getUri({ url: '/venues', params: { meal: ['lunch', 'dinner'] } });

  expect(uri).toBe(`${server.url}/venues?meal=lunch&meal=dinner`);
});
