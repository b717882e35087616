import {AxiosError, isAxiosError} from 'axios';

import type {Schemas} from './types';

type ErrorBody = Schemas['ErrorBody'];

const HTTP_UNAUTHORIZED = 401;
const RETRYABLE_CLIENT_STATUSES = [HTTP_UNAUTHORIZED, 408, 429];

export class ApiError extends Error {
  /** The server's error code, or `network_error`, `timeout` or `server_error`. */
  readonly code: string;
  /** Null if the API did not answer. */
  readonly status: number | null;
  readonly body: ErrorBody | null;

  constructor(code: string, status: number | null = null, body: ErrorBody | null = null) {
    super(`API request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.body = body;
  }
}

/** An expected failure on the phone, with a code of its own in the `errors` namespace. */
export class DeviceError extends Error {
  readonly code: 'storage_full' | 'download_failed' | 'recording_missing';

  constructor(code: DeviceError['code'], message: string) {
    super(message);
    this.name = 'DeviceError';
    this.code = code;
  }
}

/** Converts an axios failure to an `ApiError` and returns any other value unchanged. */
export function convertAxiosError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | undefined>(error)) {
    return error;
  }
  if (error.response === undefined) {
    return new ApiError(error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error');
  }
  const {data, status} = error.response;
  // A response without a code comes from a proxy, so its status is not the API's decision.
  return data?.code ? new ApiError(data.code, status, data) : new ApiError('server_error');
}

/** Returns the key of the error's text in the `errors` namespace. */
export function getErrorCode(error: unknown): string {
  return error instanceof ApiError || error instanceof DeviceError ? error.code : 'unknown_error';
}

export function isUnauthorizedError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === HTTP_UNAUTHORIZED;
}

export function isAccountDeletedError(error: unknown): boolean {
  return isUnauthorizedError(error) && error.code === 'account_deleted';
}

export function isPlanRequiredError(error: unknown): boolean {
  return getErrorCode(error) === 'plan_required';
}

export function isNetworkError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

/** Returns whether the same request can succeed later without any change. */
export function isRetryableError(error: unknown): boolean {
  if (!(error instanceof ApiError)) {
    return false;
  }
  const {status} = error;
  return status === null || status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status);
}
