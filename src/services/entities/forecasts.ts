import type { AtRiskLot, ProductForecast } from '@/models/forecasts';

import { api } from '../core/api';
import { type Cursor, cursorPagination, type Page } from '../core/pagination';

// Each lot of a page is also forecast in the user's other centers.
const AT_RISK_PAGE_SIZE = 20;

export const { useGetProductForecastQuery, useGetAtRiskLotsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getProductForecast: build.query<ProductForecast, string>({
      query: (productId) => `/forecasts/products/${productId}`,
      providesTags: ['Forecast'],
    }),
    getAtRiskLots: build.infiniteQuery<Page<AtRiskLot>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({
        url: '/forecasts/at-risk',
        params: { cursor: pageParam, limit: AT_RISK_PAGE_SIZE },
      }),
      providesTags: ['Forecast'],
    }),
  }),
});
