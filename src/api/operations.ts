import type {UploadPart} from '../services/FileStore';
import type {paths} from './schema';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** One call. `route` is the OpenAPI path template, such as `/items/{item_id}`. */
export interface ApiRequest {
  method: HttpMethod;
  route: string;
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  parts?: Record<string, UploadPart | string>;
  /** Receives the uploaded fraction of `parts`, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
  /** Replaces the default timeout. */
  timeoutMs?: number;
}

type RouteWith<Method extends HttpMethod> = {
  [Route in keyof paths]: paths[Route][Method] extends object ? Route : never;
}[keyof paths];

type JsonContent<Body> = {content: {'application/json': Body}};

type UrlParameters<Operation> = Operation extends {parameters: infer Parameters}
  ? Omit<Parameters, 'header' | 'cookie'> & Pick<ApiRequest, 'signal'>
  : never;

type RequestOptions<Operation> = UrlParameters<Operation> &
  (Operation extends {requestBody: JsonContent<infer Body>} ? {body: Body} : unknown);

type ContentOf<Response> = Response extends JsonContent<infer Body> ? Body : void;

type ResponseBody<Operation> = Operation extends {responses: infer Responses}
  ? ContentOf<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The options argument is optional if none of its properties is required. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type JsonMethod<Method extends HttpMethod> = <Route extends RouteWith<Method>>(
  route: Route,
  ...options: OptionsArgument<RequestOptions<paths[Route][Method]>>
) => Promise<ResponseBody<paths[Route][Method]>>;

export type UploadOptions = Pick<ApiRequest, 'parts' | 'onProgress' | 'signal' | 'timeoutMs'>;

type UploadMethod = <Route extends RouteWith<'post'>>(
  route: Route,
  options: UrlParameters<paths[Route]['post']> & UploadOptions,
) => Promise<ResponseBody<paths[Route]['post']>>;

/** Each method resolves to the response body or rejects with an `ApiError`. */
export type Operations = {[Method in HttpMethod]: JsonMethod<Method>} & {upload: UploadMethod};

/** Gives `sendRequest` the types of the generated schema. */
export function createOperations(
  sendRequest: (request: ApiRequest) => Promise<unknown>,
): Operations {
  const bindMethod = (method: HttpMethod) => (route: string, options?: object) =>
    sendRequest({method, route, ...options});

  const operations: Record<keyof Operations, unknown> = {
    get: bindMethod('get'),
    post: bindMethod('post'),
    put: bindMethod('put'),
    patch: bindMethod('patch'),
    delete: bindMethod('delete'),
    upload: bindMethod('post'),
  };
  return operations as Operations;
}
