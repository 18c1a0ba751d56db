import {
  deleteRemoteAccount,
  postCodeVerification,
  type User,
} from '@/api/accountClient';
import { definePreference } from '@/database/preferenceRepository';

import type { AppThunk } from '../effects';
import {
  accountDeleted,
  selectAccountId,
  selectLastUser,
  sessionLoaded,
  signedOut,
} from './sessionSlice';

export const storedUser = definePreference<User>('user');

export const signIn =
  (email: string, code: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, http, tokenStore }) => {
    const { user, token } = await postCodeVerification(http, { email, code });
    // An address gets a new id only after a deletion, which this phone missed: it happened on another
    // phone, or its reply was lost.
    const lastUser = selectLastUser(getState());
    if (lastUser?.email === user.email && lastUser.id !== user.id)
      dispatch(accountDeleted({ accountId: lastUser.id }));
    // In this order, an app kill never leaves one account's token beside another account's id.
    await tokenStore.deleteToken();
    await storedUser.write(database, user);
    await tokenStore.writeToken(token);
    dispatch(sessionLoaded({ user, token }));
  };

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { tokenStore }) => {
    await tokenStore.deleteToken();
    dispatch(signedOut({ hasExpired: false }));
  };

export const deleteAccount =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { database, http, tokenStore }) => {
    const accountId = selectAccountId(getState());
    if (!accountId) throw new Error('deleteAccount requires a session');
    await deleteRemoteAccount(http);
    dispatch(accountDeleted({ accountId }));
    await tokenStore.deleteToken();
    await storedUser.write(database, null);
  };
