import axios, {type AxiosRequestConfig} from 'axios';

import type {Services} from '../services/ServicesContext';
import type {ApiClient} from './client';
import {type ApiError, convertAxiosError, isNetworkError, isUnauthorizedError} from './errors';
import {createEvaluationSocket} from './evaluationSocket';
import {type ApiRequest, createOperations} from './operations';
import {TokenManager} from './TokenManager';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** A 401 with this code refuses a password in the request body, not the access token. */
const WRONG_PASSWORD_CODE = 'invalid_credentials';

function createFormData(parts: NonNullable<ApiRequest['parts']>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(parts)) {
    formData.append(name, value as Blob);
  }
  return formData;
}

// Content-Type is left to axios: with an application/json default it sends FormData as `null`.
function createAxiosConfig(request: ApiRequest, token: string | null): AxiosRequestConfig {
  const {method, route, path = {}, query, body, parts, onProgress, signal, timeoutMs} = request;
  return {
    method,
    url: route.replace(/\{(\w+)\}/g, (_, name: string) => encodeURIComponent(String(path[name]))),
    params: query,
    data: parts ? createFormData(parts) : body,
    headers: token === null ? {} : {Authorization: `Bearer ${token}`},
    timeout: timeoutMs ?? (parts ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS),
    onUploadProgress: onProgress && (event => onProgress(event.progress ?? 0)),
    signal,
  };
}

export function createApiClient(
  services: Pick<Services, 'apiBaseUrl' | 'secureStore' | 'networkMonitor'>,
  onSessionExpired: (error: ApiError) => void,
): ApiClient {
  const http = axios.create({
    baseURL: services.apiBaseUrl,
    paramsSerializer: {indexes: null},
    transitional: {clarifyTimeoutError: true},
  });

  async function sendWithToken(request: ApiRequest, token: string | null): Promise<unknown> {
    try {
      return (await http.request<unknown>(createAxiosConfig(request, token))).data;
    } catch (cause) {
      const error = convertAxiosError(cause);
      if (isNetworkError(error) && !request.signal?.aborted) {
        services.networkMonitor.checkConnection();
      }
      throw error;
    }
  }

  const tokens = new TokenManager({
    secureStore: services.secureStore,
    requestTokens: refreshToken =>
      createOperations(request => sendWithToken(request, refreshToken)).post('/auth/refresh'),
    onSessionExpired,
  });

  async function sendRequest(request: ApiRequest): Promise<unknown> {
    const {sessionNumber} = tokens;
    const accessToken = await tokens.getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      const isTokenRejected = isUnauthorizedError(error) && error.code !== WRONG_PASSWORD_CODE;
      if (!isTokenRejected || accessToken === null || sessionNumber !== tokens.sessionNumber) {
        throw error;
      }
      tokens.invalidateAccessToken(accessToken);
      return sendWithToken(request, await tokens.getAccessToken());
    }
  }

  return {
    ...createOperations(sendRequest),
    tokens,
    subscribeToEvaluations: createEvaluationSocket(services.apiBaseUrl, tokens),
  };
}
