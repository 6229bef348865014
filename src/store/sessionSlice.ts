import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Center, Profile } from '@/models/session';
import { sessionExpired } from '@/services/core/events';
import { centersApi } from '@/services/entities/centers';
import { profileApi } from '@/services/entities/profile';

/** The part of a session that is no secret, and is stored for an offline start. */
export interface Account {
  profile: Profile;
  centers: Center[];
  activeCenterId: string | null;
}

interface SessionState {
  status: 'restoring' | 'signedOut' | 'expired' | 'signedIn';
  token: string | null;
  account: Account | null;
}

const initialState: SessionState = { status: 'restoring', token: null, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<{ token: string; account: Account }>) => ({
      status: 'signedIn' as const,
      ...payload,
    }),
    signedOut: () => ({ ...initialState, status: 'signedOut' as const }),
    centerSelected({ account }, { payload: centerId }: PayloadAction<string>) {
      if (account?.centers.some(({ id }) => id === centerId)) account.activeCenterId = centerId;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionExpired, () => ({ ...initialState, status: 'expired' as const }))
      .addMatcher(
        centersApi.endpoints.getCenters.matchFulfilled,
        ({ account }, { payload: centers }) => {
          if (!account) return;
          account.centers = centers;
          if (!centers.some(({ id }) => id === account.activeCenterId))
            account.activeCenterId = null;
        },
      )
      .addMatcher(
        isAnyOf(
          profileApi.endpoints.getProfile.matchFulfilled,
          profileApi.endpoints.updateProfile.matchFulfilled,
        ),
        ({ account }, { payload: profile }) => {
          if (account) account.profile = profile;
        },
      ),
  selectors: {
    selectSessionStatus: ({ status }) => status,
    selectToken: ({ token }) => token,
    selectAccount: ({ account }) => account,
    selectProfile: ({ account }) => account?.profile,
    selectActiveCenter: ({ account }) =>
      account?.centers.find(({ id }) => id === account.activeCenterId),
    /** Identifies whose data the query cache holds. */
    selectCacheScope: ({ account }) =>
      account && `${account.profile.user_id}/${account.activeCenterId}`,
  },
});

export const { signedIn, signedOut, centerSelected } = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectToken,
  selectAccount,
  selectProfile,
  selectActiveCenter,
  selectCacheScope,
} = sessionSlice.selectors;
