import {getErrorCode} from '../api/errors';
import {errors} from './en/errors';
import {i18n} from './index';

function isKnownCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code);
}

/** Returns the learner-facing text for an API or client error code. */
export function getErrorCodeMessage(code: string): string {
  return i18n.t(isKnownCode(code) ? code : 'unknown_error', {ns: 'errors'});
}

/** Returns the learner-facing text for anything thrown. It never exposes a server message. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(getErrorCode(error));
}
