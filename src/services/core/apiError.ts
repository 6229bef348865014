import { AxiosError, isAxiosError } from 'axios';

/** The server's error body with its HTTP status, which is null if no response arrived. */
export interface ApiError {
  status: number | null;
  code: string;
  detail: string;
  params: Record<string, unknown>;
}

const TIMEOUT_CODES = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];
const GATEWAY_STATUSES = [502, 503, 504];

/** Creates an error that originates in the app. */
export function createLocalError(code: string, detail: string): ApiError {
  return { status: null, code, detail, params: {} };
}

function isErrorBody(value: unknown): value is Omit<ApiError, 'status'> {
  return typeof value === 'object' && value !== null && 'code' in value && 'detail' in value;
}

function isApiError(value: unknown): value is ApiError {
  return isErrorBody(value) && 'status' in value;
}

/** A download receives its error body as bytes too. */
function decodeBody(body: unknown): unknown {
  if (!(body instanceof ArrayBuffer)) return body;
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return null;
  }
}

/** Converts any thrown value, or the `error` of a query, to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    return isApiError(error) ? error : createLocalError('unknown', String(error));
  }
  if (!error.response) {
    const isTimeout = TIMEOUT_CODES.some((code) => code === error.code);
    return createLocalError(isTimeout ? 'timeout' : 'network_error', error.message);
  }
  const { status, data } = error.response;
  const body = decodeBody(data);
  if (isErrorBody(body)) return { ...body, status };
  return { ...createLocalError('unknown', error.message), status };
}

export function isConnectionError({ code, status }: ApiError): boolean {
  if (status !== null) return GATEWAY_STATUSES.includes(status);
  return ['timeout', 'network_error', 'offline'].includes(code);
}

/** True if the server may or may not have applied the write that failed with `error`. */
export function isUnansweredError({ code, status }: ApiError): boolean {
  return status === null ? code === 'timeout' || code === 'network_error' : status >= 500;
}
