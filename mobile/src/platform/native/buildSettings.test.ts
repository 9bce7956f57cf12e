import { buildSettings, parseApiUrl } from './buildSettings';

test('buildSettings treats an empty Maps key in the env file as absent', () => {
  expect(buildSettings).toEqual({
    apiUrl: 'https://api.example.com',
    hasMapsApiKey: false,
  });
});

test.each([
  ['https://api.example.com/', 'https://api.example.com'],
  ['https://example.com:8443/api', 'https://example.com:8443/api'],
])('parseApiUrl normalizes %s', (apiUrl, expectedUrl) => {
  expect(parseApiUrl(apiUrl)).toBe(expectedUrl);
});

test.each([
  undefined,
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://example.com?a=1',
])('parseApiUrl rejects %s', apiUrl => {
  expect(() => parseApiUrl(apiUrl)).toThrow(
    'API_URL must be an HTTPS base URL',
  );
});
