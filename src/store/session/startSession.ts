import { isAxiosError } from 'axios';

import type { AppThunk } from '../effects';
import { storedUser } from './sessionActions';
import { sessionLoaded, signedOut } from './sessionSlice';

const installAuthInterceptors =
  (): AppThunk =>
  (dispatch, getState, { http, tokenStore }) => {
    function getAuthorization(): string | null {
      const { token } = getState().session;
      return token && `Bearer ${token}`;
    }

    // Synchronous, so that a request carries the token of the account that its caller has just checked.
    http.interceptors.request.use(
      (config) => {
        const authorization = getAuthorization();
        if (authorization) config.headers.setAuthorization(authorization);
        return config;
      },
      null,
      { synchronous: true },
    );

    http.interceptors.response.use(null, async (error: unknown) => {
      // A late 401 for an earlier token must not end the current session.
      const isCurrentTokenRefused =
        isAxiosError(error) &&
        error.response?.status === 401 &&
        error.config?.headers.Authorization === getAuthorization();
      if (isCurrentTokenRefused) {
        dispatch(signedOut({ hasExpired: true }));
        await tokenStore.deleteToken();
      }
      throw error;
    });
  };

export const startSession =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { database, tokenStore }) => {
    dispatch(installAuthInterceptors());
    // The iOS keychain outlives an uninstall, so a token counts only beside a stored user.
    const user = await storedUser.read(database);
    if (!user) return;
    // An unreadable keystore signs the rider out instead of preventing the start.
    const token = await tokenStore.readToken().catch(() => null);
    dispatch(sessionLoaded({ user, token }));
  };
