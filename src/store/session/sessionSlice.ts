import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@/api/accountClient';

interface SessionState {
  /** The last account that signed in. It remains after a sign-out, so that its data stays visible. */
  user: User | null;
  token: string | null;
  /** Whether the server, and not the rider, ended the session. */
  hasExpired: boolean;
}

const initialState: SessionState = {
  user: null,
  token: null,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionLoaded: (
      _state,
      action: PayloadAction<{ user: User; token: string | null }>,
    ) => ({ ...action.payload, hasExpired: false }),
    signedOut(state, action: PayloadAction<{ hasExpired: boolean }>) {
      state.token = null;
      state.hasExpired = action.payload.hasExpired;
    },
    accountDeleted: (_state, _action: PayloadAction<{ accountId: string }>) =>
      initialState,
  },
  selectors: {
    /** Null while signed out. */
    selectAccountId: ({ user, token }) => (user && token ? user.id : null),
    selectIsSignedIn: (state) => state.token !== null,
    selectLastUser: (state) => state.user,
    selectHasSessionExpired: (state) => state.hasExpired,
  },
});

export const { accountDeleted, sessionLoaded, signedOut } =
  sessionSlice.actions;
export const {
  selectAccountId,
  selectHasSessionExpired,
  selectIsSignedIn,
  selectLastUser,
} = sessionSlice.selectors;
