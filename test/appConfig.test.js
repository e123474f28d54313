import createConfig from '../app.config';

afterEach(() => {
  delete process.env.API_URL;
});

test('a release build refuses a missing API_URL', () => {
  delete process.env.API_URL;

  expect(() => createConfig({ config: {} })).toThrow('API_URL must be an https:// URL');
});

test.each(['', 'http://api.example.org', 'api.example.org', 'https://user:secret@api.example.org'])(
  'a release build refuses the API_URL %j',
  (apiUrl) => {
    process.env.API_URL = apiUrl;

    expect(() => createConfig({ config: {} })).toThrow('API_URL must be an https:// URL');
  },
);

test.each([
  [' HTTPS://API.example.org/ ', 'https://api.example.org'],
  ['https://example.org/api/', 'https://example.org/api'],
])('the API_URL %j becomes %s', (apiUrl, expected) => {
  process.env.API_URL = apiUrl;

  expect(createConfig({ config: {} }).extra.apiUrl).toBe(expected);
});
