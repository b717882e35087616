import {ApiError} from '../api/errors';
import {getErrorMessage} from './errorMessages';
import {i18n} from './index';

afterEach(() => jest.restoreAllMocks());

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const labels = [0, 1, 2].map(count => i18n.t('wordCount', {count}));

  expect(pluralRules).toHaveBeenCalled();
  expect(labels).toEqual(['0 words', '1 word', '2 words']);
});

test('a known error code has its own message', () => {
  expect(getErrorMessage(new ApiError('recording_too_short', 422))).toMatch(/^Too short/);
});

test.each([
  new ApiError('future_code', 418),
  new ApiError('constructor', 400),
  new Error('internal detail'),
])('an unrecognised error has the generic message: %s', error => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
