import type {ApiClient} from '../src/api/client';
import {ApiError} from '../src/api/errors';
import {type ApiRequest, createOperations, type HttpMethod} from '../src/api/operations';
import type {paths} from '../src/api/schema';
import type {Schemas} from '../src/api/types';

type Route = keyof paths;
type Refusal = {status: number; code: string; fieldErrors?: Schemas['FieldError'][]};
type Failure = 401 | 500 | 'timeout' | 'network_error' | Refusal;

function createError(failure: Failure): ApiError {
  if (typeof failure === 'string') {
    return new ApiError(failure);
  }
  if (typeof failure === 'number') {
    return new ApiError(failure === 401 ? 'unauthorized' : 'internal_server_error', failure);
  }
  const {code, status, fieldErrors = []} = failure;
  return new ApiError(code, status, {code, message: code, fieldErrors});
}

/** Answers each route with canned JSON. A route without a response answers 404. */
export class FakeApiClient implements ApiClient {
  private readonly requests: ApiRequest[] = [];
  private readonly responses = new Map<string, unknown>();
  private readonly delays = new Map<string, Promise<void>>();
  private readonly evaluationListeners = new Set<(responseId: string) => void>();
  private readonly operations = createOperations(request => this.sendRequest(request));
  private hasTokens = false;

  readonly get = this.operations.get;
  readonly post = this.operations.post;
  readonly put = this.operations.put;
  readonly patch = this.operations.patch;
  readonly delete = this.operations.delete;
  readonly upload = this.operations.upload;
  readonly tokens = {
    saveTokens: async () => void (this.hasTokens = true),
    clearTokens: async () => void (this.hasTokens = false),
    hasRefreshToken: async () => this.hasTokens,
  };

  /** `response` is the body, or a function that takes the `ApiRequest` and returns the body. */
  setResponse(method: HttpMethod, route: Route, response: unknown): void {
    this.responses.set(`${method} ${route}`, response);
  }

  setError(method: HttpMethod, route: Route, failure: Failure): void {
    this.setResponse(method, route, () => Promise.reject(createError(failure)));
  }

  /** Holds the route's responses until the returned function is called. */
  delayResponse(method: HttpMethod, route: Route): () => void {
    let releaseResponse!: () => void;
    this.delays.set(`${method} ${route}`, new Promise(resolve => (releaseResponse = resolve)));
    return releaseResponse;
  }

  getRequests(method: HttpMethod, route: Route): ApiRequest[] {
    return this.requests.filter(request => request.method === method && request.route === route);
  }

  subscribeToEvaluations(listener: (responseId: string) => void): () => void {
    this.evaluationListeners.add(listener);
    return () => this.evaluationListeners.delete(listener);
  }

  emitEvaluation(responseId: string): void {
    this.evaluationListeners.forEach(listener => listener(responseId));
  }

  private async sendRequest(request: ApiRequest): Promise<unknown> {
    if (request.signal?.aborted) {
      throw createError('network_error');
    }
    const key = `${request.method} ${request.route}`;
    this.requests.push(request);
    await this.delays.get(key);
    if (!this.responses.has(key)) {
      throw createError({status: 404, code: 'not_found'});
    }
    const response = this.responses.get(key);
    return typeof response === 'function' ? response(request) : response;
  }
}
