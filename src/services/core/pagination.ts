import type { InfiniteData } from '@reduxjs/toolkit/query';

import type { ApiError } from './apiError';
import type { ApiRequest } from './baseQuery';

const MAX_PAGE_SIZE = 500;

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list. Pass `pageParam` as the `cursor` parameter. */
export const cursorPagination = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.next_cursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>, Cursor>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

type PageResult = { data?: unknown; error?: ApiError };

/** Reads a whole list. Call it from a `queryFn`, with that function's `baseQuery` argument. */
export async function fetchAllPages<Item>(
  sendRequest: (request: ApiRequest) => PageResult | PromiseLike<PageResult>,
  { url, params }: Pick<ApiRequest, 'url' | 'params'>,
): Promise<{ data: Item[] } | { error: ApiError }> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const { data, error } = await sendRequest({
      url,
      params: { ...params, cursor, limit: MAX_PAGE_SIZE },
    });
    if (error) return { error };
    const page = data as Page<Item>;
    items.push(...page.items);
    cursor = page.next_cursor;
  } while (cursor !== null);
  return { data: items };
}
