import { parseApiUrl } from './apiUrl';

test('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.example.org/ ', false)).toBe(
    'https://api.example.org',
  );
});

test('development accepts an HTTP address', () => {
  expect(parseApiUrl('http://localhost:8000', true)).toBe(
    'http://localhost:8000',
  );
});

test.each(['http://api.example.org', 'api.example.org', '', undefined])(
  'a release rejects %p',
  (value) => {
    expect(() => parseApiUrl(value, false)).toThrow('EXPO_PUBLIC_API_URL');
  },
);
