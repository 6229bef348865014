import type { AtRiskLot, ProductForecast } from '@/models/forecasts';

import { api } from '../core/api';
import { type Cursor, cursorPagination, type Page } from '../core/pagination';

export const { useGetProductForecastQuery, useGetAtRiskLotsInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getProductForecast: build.query<ProductForecast, string>({
      query: (productId) => `/forecasts/products/${productId}`,
      providesTags: ['Forecast'],
    }),
    getAtRiskLots: build.infiniteQuery<Page<AtRiskLot>, void, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ pageParam }) => ({ url: '/forecasts/at-risk', params: { cursor: pageParam } }),
      providesTags: ['Forecast'],
    }),
  }),
});
