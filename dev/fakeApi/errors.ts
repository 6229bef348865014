/** Thrown by a route handler to answer with the server's error body. */
export class FakeApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly detail: string = code,
    readonly params: Record<string, unknown> = {},
  ) {
    super(detail);
  }
}

/** Returns `record`, or answers 404 if a lookup found none. */
export function requireFound<Found>(record: Found | undefined): Found {
  if (record === undefined) throw new FakeApiError(404, 'not_found', 'The record does not exist');
  return record;
}
