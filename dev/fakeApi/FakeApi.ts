import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import { authorize } from './authorization';
import { FakeApiError } from './errors';
import {
  defineRoute,
  type FakeRoute,
  matchPath,
  type RouteContext,
  type RouteOptions,
} from './route';
import { ROUTES } from './routes';
import { createFakeState } from './state';

interface RecordedRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  /** Header names are lowercase. */
  headers: Record<string, string | undefined>;
  body: unknown;
}

interface FakeResponse {
  status: number;
  json: string;
}

function parseRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const { pathname, searchParams } = new URL(axios.getUri(config));
  const headers = Object.entries(config.headers.toJSON(true)).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  return {
    method: config.method ?? 'get',
    path: pathname,
    query: searchParams,
    headers: Object.fromEntries(headers),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function createErrorResponse({ status, code, detail, params }: FakeApiError): FakeResponse {
  return { status, json: JSON.stringify({ code, detail, params }) };
}

/** An in-memory Lotwise server, reached through an axios adapter. */
export class FakeApi {
  readonly url = 'https://api.lotwise.test';
  readonly state = createFakeState();
  readonly requests: RecordedRequest[] = [];
  /** While false, every request fails with a network error. */
  isReachable = true;

  private routes = [
    ...ROUTES,
    defineRoute('get', '/idempotency-keys/{key}', ({ user, centerId, params }) => ({
      is_used: this.idempotentResults.has(`${user.profile.user_id}/${centerId}/${params.key}`),
    })),
  ];
  private idempotentResults = new Map<string, { fingerprint: string; response: FakeResponse }>();
  private dropsNextWriteResponse = false;

  /** Overrides a route with a fixed body, or with a handler that may throw a `FakeApiError`. */
  stub(
    method: string,
    path: string,
    result: FakeRoute['handle'] | object,
    options: RouteOptions = {},
  ): void {
    const handle = typeof result === 'function' ? (result as FakeRoute['handle']) : () => result;
    this.routes.unshift({ method, path, handle, ...options });
  }

  /** Applies the next request that has an idempotency key, then lets it time out. */
  dropNextWriteResponse(): void {
    this.dropsNextWriteResponse = true;
  }

  getRequests(method: string, path: string): RecordedRequest[] {
    return this.requests.filter(
      (request) => request.method === method && matchPath(path, request.path),
    );
  }

  readonly adapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = parseRequest(config);
    this.requests.push(request);

    const { status, json } = await this.handleRequest(request).catch((error: unknown) => {
      if (error instanceof FakeApiError) return createErrorResponse(error);
      throw error;
    });
    if (this.dropsNextWriteResponse && request.headers['idempotency-key']) {
      this.dropsNextWriteResponse = false;
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }

    const response = {
      status,
      statusText: '',
      headers: {},
      config,
      data: json && JSON.parse(json),
    };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  private findRoute({ method, path }: RecordedRequest): FakeRoute {
    const routes = this.routes.filter(
      (route) => route.method === method && matchPath(route.path, path),
    );
    // `/orders/suggestions` takes precedence over `/orders/{order_id}`.
    const route = routes.find((candidate) => candidate.path === path) ?? routes[0];
    if (!route) throw new FakeApiError(404, 'not_found', `FakeApi has no route ${method} ${path}`);
    return route;
  }

  private async handleRequest(request: RecordedRequest): Promise<FakeResponse> {
    const { path, query, headers, body } = request;
    const route = this.findRoute(request);
    const identity = authorize(this.state, headers, route);
    const context = {
      ...identity,
      state: this.state,
      params: matchPath(route.path, path),
      query,
      body,
    };

    const idempotencyKey = headers['idempotency-key'];
    const resultKey = `${identity.user?.profile.user_id}/${identity.centerId}/${idempotencyKey}`;
    const fingerprint = JSON.stringify([path, body]);
    const firstResult = this.idempotentResults.get(resultKey);
    if (firstResult?.fingerprint === fingerprint) return firstResult.response;
    if (firstResult) throw new FakeApiError(409, 'idempotency_key_reused');

    const result = await route.handle(context as RouteContext);
    const isEmpty = result === undefined;
    const response = {
      status: route.status ?? (isEmpty ? 204 : 200),
      json: isEmpty ? '' : JSON.stringify(result),
    };
    if (idempotencyKey) this.idempotentResults.set(resultKey, { fingerprint, response });
    return response;
  }
}
