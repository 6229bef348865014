import type { Center, CenterUpdate } from '@/models/session';

import { api, TAG_TYPES } from '../core/api';
import { fetchAllPages } from '../core/pagination';

export const centersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCenters: build.query<Center[], void>({
      queryFn: (_arg, _queryApi, _options, baseQuery) =>
        fetchAllPages<Center>(baseQuery, { url: '/centers' }),
      providesTags: ['Center'],
    }),
    updateCenter: build.mutation<Center, { centerId: string; body: CenterUpdate }>({
      query: ({ centerId, body }) => ({
        url: `/centers/${centerId}`,
        method: 'PATCH',
        body,
        centerId,
      }),
      // The time zone decides what is expired, so any query may have changed.
      invalidatesTags: (center) => (center ? TAG_TYPES : []),
    }),
  }),
});

export const { useGetCentersQuery, useUpdateCenterMutation } = centersApi;
