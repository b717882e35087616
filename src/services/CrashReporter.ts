export interface CrashReporter {
  /** Reports the type and stack of a non-fatal error. The message stays on the device. */
  recordError: (error: unknown) => void;
}
