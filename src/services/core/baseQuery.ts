import type { BaseQueryApi, BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { DeviceServices } from '../device/types';
import { type ApiError, createLocalError, isConnectionError, toApiError } from './apiError';
import { accessDenied, connectionFailed, serverResponded, sessionExpired } from './events';
import type { RequestContext } from './httpClient';

/** The store's thunk argument, available as `extra` in every endpoint. */
export interface ServiceContext {
  httpClient: AxiosInstance;
  getRequestContext: () => RequestContext;
  device: DeviceServices;
}

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'params' | 'timeout' | 'responseType' | 'onUploadProgress'
> {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  body?: unknown;
  idempotencyKey?: string;
  /** Addresses another of the user's centers in place of the active one. */
  centerId?: string;
}

/** The argument of a mutation that creates a record or changes stock. */
export interface IdempotentRequest<Body> {
  body: Body;
  idempotencyKey: string;
}

type RequestResult = { data: unknown; error?: undefined } | { error: ApiError };

async function sendRequest(
  httpClient: AxiosInstance,
  { body, idempotencyKey, centerId, ...config }: ApiRequest,
  signal: AbortSignal,
): Promise<RequestResult> {
  const headers = {
    ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    ...(centerId && { 'X-Center-Id': centerId }),
    ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
  };
  try {
    const response = await httpClient.request({ ...config, data: body, headers, signal });
    return { data: response.data ?? null };
  } catch (error) {
    return { error: toApiError(error) };
  }
}

function reportResult(
  { error }: RequestResult,
  { dispatch, type }: BaseQueryApi,
  isSignedIn: boolean,
) {
  if (error && isConnectionError(error)) {
    dispatch(connectionFailed({ isRead: type === 'query' }));
    return;
  }
  dispatch(serverResponded({ timestamp: Date.now() }));
  if (isSignedIn && error?.status === 401) dispatch(sessionExpired());
  if (isSignedIn && error?.status === 403) dispatch(accessDenied());
}

export const baseQuery: BaseQueryFn<string | ApiRequest, unknown, ApiError> = async (
  request,
  queryApi,
) => {
  const { httpClient, getRequestContext } = queryApi.extra as ServiceContext;
  const { token, centerId, isDeviceConnected } = getRequestContext();
  if (!isDeviceConnected) {
    return { error: createLocalError('offline', 'The device has no network connection') };
  }

  const apiRequest = typeof request === 'string' ? { url: request } : request;
  const result = await sendRequest(httpClient, apiRequest, queryApi.signal);

  const currentContext = getRequestContext();
  const isStale = currentContext.token !== token || currentContext.centerId !== centerId;
  if (isStale || queryApi.signal.aborted) {
    return { error: createLocalError('cancelled', `Dropped the response of ${apiRequest.url}`) };
  }
  reportResult(result, queryApi, token !== null);
  return result;
};
