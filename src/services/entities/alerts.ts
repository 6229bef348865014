import type { Alert, AlertKind, Dashboard } from '@/models/alerts';

import { api } from '../core/api';
import { type Cursor, cursorPagination, type Page } from '../core/pagination';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, void>({
      query: () => '/dashboard',
      providesTags: ['Dashboard'],
    }),
    getAlerts: build.infiniteQuery<Page<Alert>, { kind?: AlertKind }, Cursor>({
      infiniteQueryOptions: cursorPagination,
      query: ({ queryArg, pageParam }) => ({
        url: '/alerts',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Alert'],
    }),
  }),
});

export const { useGetDashboardQuery, useGetAlertsInfiniteQuery } = alertsApi;
