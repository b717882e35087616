import {requireHttpsUrl} from './requireHttpsUrl';

test('accepts an https address and drops its trailing slash', () => {
  expect(requireHttpsUrl('https://api.example.com/v1/')).toBe('https://api.example.com/v1');
});

test.each(['http://api.example.com', 'api.example.com', 'https://', ''])('refuses %j', url => {
  expect(() => requireHttpsUrl(url)).toThrow('must start with https://');
});
