import axios, { type AxiosInstance } from 'axios';

import type { AppDependencies } from '../dependencies';

const REQUEST_TIMEOUT_MS = 15_000;

/** The part of the app's state that determines how a request is sent. */
export interface RequestContext {
  token: string | null;
  centerId: string | null;
  isDeviceConnected: boolean;
}

export function createHttpClient(
  { apiUrl, httpAdapter }: AppDependencies,
  getRequestContext: () => RequestContext,
): AxiosInstance {
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes an array as `id=1&id=2`.
    paramsSerializer: { indexes: null },
  });

  httpClient.interceptors.request.use(
    (config) => {
      const { token, centerId } = getRequestContext();
      // `false` keeps a header that the request sets itself.
      if (token) config.headers.set('Authorization', `Bearer ${token}`, false);
      if (centerId) config.headers.set('X-Center-Id', centerId, false);
      return config;
    },
    null,
    { synchronous: true },
  );

  return httpClient;
}
