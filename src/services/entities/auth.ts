import type { Credentials, LoginResult, PasswordChange } from '@/models/session';

import { api } from '../core/api';

const LOGOUT_TIMEOUT_MS = 3_000;

export const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<LoginResult, Credentials>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    logout: build.mutation<null, void>({
      query: () => ({ url: '/auth/logout', method: 'POST', timeout: LOGOUT_TIMEOUT_MS }),
    }),
    changePassword: build.mutation<null, PasswordChange>({
      query: (body) => ({ url: '/auth/password', method: 'POST', body }),
    }),
  }),
});

export const { useChangePasswordMutation } = authApi;
