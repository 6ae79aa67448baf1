import type { SignedIn, User } from '@arengo/contract/accounts';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StoredSession {
  user: User | null;
  /** Null beside a user while the keychain is locked. */
  token: string | null;
  hasSeenWelcome: boolean;
}

interface SessionState extends StoredSession {
  isRestored: boolean;
  /** The person is ending the session, so the server's refusals of it are expected. */
  isLeaving: boolean;
}

const initialState: SessionState = {
  user: null,
  token: null,
  hasSeenWelcome: false,
  isRestored: false,
  isLeaving: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionRestored: (state, { payload }: PayloadAction<StoredSession>) => ({
      ...state,
      ...payload,
      isRestored: true,
    }),
    signedIn(state, { payload }: PayloadAction<SignedIn>) {
      state.user = payload.user;
      state.token = payload.token;
      state.hasSeenWelcome = true;
    },
    signedOut(state, _action: PayloadAction<{ reason: 'chosen' | 'forced' }>) {
      state.user = null;
      state.token = null;
    },
    leavingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isLeaving = payload;
    },
    tokenUnlocked(state, { payload }: PayloadAction<string>) {
      state.token = payload;
    },
    profileReceived(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    welcomeSeen(state) {
      state.hasSeenWelcome = true;
    },
  },
});

export const {
  sessionRestored,
  signedIn,
  signedOut,
  leavingChanged,
  tokenUnlocked,
  profileReceived,
  welcomeSeen,
} = sessionSlice.actions;
