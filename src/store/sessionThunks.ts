import { toSupportedLanguage } from '@/locales/i18n';
import type { Credentials } from '@/models/session';
import { api } from '@/services/core/api';
import { authApi } from '@/services/entities/auth';

import { signedIn, signedOut } from './sessionSlice';
import { loadAccount, loadOpenWrites } from './sessionStorage';
import type { AppThunk } from './types';
import { writesRestored } from './writesSlice';

/** Resumes the stored session without a request, so that the app starts offline too. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, queryStorage }) => {
    try {
      await queryStorage.load();
      dispatch(writesRestored(await loadOpenWrites()));
      const [token, account] = await Promise.all([device.tokenStorage.getToken(), loadAccount()]);
      dispatch(token && account ? signedIn({ token, account }) : signedOut());
    } catch (error) {
      console.warn('Could not read the stored session', error);
      dispatch(signedOut());
    }
  };
}

/** Rejects with an `ApiError` if the server refuses the credentials or cannot be reached. */
export function signIn(credentials: Credentials): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const device_language = toSupportedLanguage(device.system.getLanguageCode());
    const login = authApi.endpoints.login.initiate(
      { ...credentials, device_language },
      { track: false },
    );
    const { token, profile, memberships } = await dispatch(login).unwrap();
    await device.tokenStorage.setToken(token);

    const centers = memberships.map(({ center }) => center);
    const onlyCenter = centers.length === 1 ? centers[0] : undefined;
    dispatch(
      signedIn({ token, account: { profile, centers, activeCenterId: onlyCenter?.id ?? null } }),
    );
  };
}

/** Ends the session on this device even if the server cannot be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device: { push } }) => {
    if (push.isAvailable)
      push
        .clearToken()
        .catch((error: unknown) => console.warn('Could not clear the push token', error));
    await dispatch(authApi.endpoints.logout.initiate(undefined, { track: false }));
    dispatch(signedOut());
  };
}

/** Discards every query result, in memory and in storage. */
export function clearQueryCache(): AppThunk {
  return (dispatch, _getState, { queryStorage }) => {
    void queryStorage.clear();
    dispatch(api.util.resetApiState());
  };
}
