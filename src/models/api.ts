import type { components, paths } from './api.generated';

export type Schemas = components['schemas'];
export type ApiPath = keyof paths;
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : never;

/** The JSON body of a route's request. */
export type RequestBody<
  Path extends ApiPath,
  Method extends ApiMethod,
> = paths[Path][Method] extends { requestBody?: infer Request } ? JsonContent<Request> : never;

/** The JSON body of a route's successful response, or void if it has none. */
export type ResponseBody<
  Path extends ApiPath,
  Method extends ApiMethod,
> = paths[Path][Method] extends { responses: { 200: infer Response } | { 201: infer Response } }
  ? JsonContent<Response>
  : void;
