import { AxiosError } from 'axios';

import { isConnectionError, isUnansweredError, toApiError } from './apiError';

const BODY = { code: 'insufficient_stock', detail: 'Only 4 available', params: { available: '4' } };

function createResponseError(status, data) {
  return new AxiosError('Request failed', undefined, undefined, undefined, { status, data });
}

it("keeps the server's error body", () => {
  expect(toApiError(createResponseError(422, BODY))).toEqual({ ...BODY, status: 422 });
});

it('decodes the error body of a download', () => {
  const bytes = Uint8Array.from(Buffer.from(JSON.stringify(BODY))).buffer;

  expect(toApiError(createResponseError(422, bytes))).toEqual({ ...BODY, status: 422 });
});

it("treats a proxy's 502 page as a connection error", () => {
  expect(isConnectionError(toApiError(createResponseError(502, '<html>')))).toBe(true);
});

it.each([
  ['a timeout', new AxiosError('timeout', AxiosError.ECONNABORTED), true],
  ['a 500', createResponseError(500, ''), true],
  ['a 422', createResponseError(422, BODY), false],
])('decides whether %s leaves a write unanswered', (_name, error, expected) => {
  expect(isUnansweredError(toApiError(error))).toBe(expected);
});
