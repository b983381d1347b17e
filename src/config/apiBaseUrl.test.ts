import { resolveApiBaseUrl } from './apiBaseUrl';

it('defaults to the local server in a debug build', () => {
  expect(resolveApiBaseUrl(undefined, { isDebugBuild: true })).toBe('http://localhost:3000');
});

it.each([undefined, 'http://api.example.org'])('rejects %s in a release build', configuredUrl => {
  expect(() => resolveApiBaseUrl(configuredUrl, { isDebugBuild: false })).toThrow('https://');
});
