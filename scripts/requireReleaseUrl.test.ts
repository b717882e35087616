import {requireReleaseUrl} from './requireReleaseUrl';

test('refuses the placeholder address', () => {
  expect(() => requireReleaseUrl('https://api.speakbound.example')).toThrow('is a placeholder');
});

test('accepts another https address', () => {
  expect(() => requireReleaseUrl('https://api.speakbound.test')).not.toThrow();
});
