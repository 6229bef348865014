import type { Profile, ProfileUpdate } from '@/models/session';

import { api, type TagType } from '../core/api';

const EXPIRY_WINDOW_TAGS: TagType[] = ['Product', 'Batch', 'Alert', 'Dashboard'];

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<Profile, void>({
      query: () => '/profile',
      providesTags: ['Profile'],
    }),
    updateProfile: build.mutation<Profile, ProfileUpdate>({
      query: (body) => ({ url: '/profile', method: 'PATCH', body }),
      invalidatesTags: (profile, _error, update) =>
        profile && update.expiry_warning_days !== undefined ? EXPIRY_WINDOW_TAGS : [],
    }),
  }),
});

export const { useGetProfileQuery, useUpdateProfileMutation } = profileApi;
