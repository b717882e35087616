import {getApps} from '@react-native-firebase/app';
import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';

import type {CrashReporter} from '../CrashReporter';

const STACK_FRAME_PATTERN = /^\s+at /;
const URL_QUERY_PATTERN = /\?[^:)\s]*/g;

/**
 * Keeps an error's type and stack frames. The message is dropped, not filtered: a library can
 * quote an answer, a token or a signed URL in it, and no pattern recognises all of those.
 */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n').replace(URL_QUERY_PATTERN, '');
  return redactedError;
}

/** Reports nothing in a build without Firebase configuration files. */
export class NativeCrashReporter implements CrashReporter {
  // `getCrashlytics` throws without a configured app, and installs the global error handler.
  private readonly crashlytics = getApps().length > 0 ? getCrashlytics() : null;

  constructor() {
    if (this.crashlytics?.isCrashlyticsCollectionEnabled) {
      const reportError = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, isFatal) => reportError(redactError(error), isFatal));
    }
  }

  recordError = (error: unknown): void => {
    if (this.crashlytics !== null) {
      recordError(this.crashlytics, redactError(error));
    }
  };
}
