import { signOut, type SignedIn } from '@arengo/contract/accounts';
import type { AuthProvider } from 'react-admin';
import { call, sessionToken } from '../api/client';

// Once open, the office never leaves for the sign-in page by itself, which would
// drop a half-written form. When the session ends, `SessionCover` hides it instead.
let isOpen = false;

export const authProvider: AuthProvider = {
  login: async ({ token }: SignedIn) => sessionToken.set(token),

  async checkAuth() {
    isOpen ||= sessionToken.get() !== null;
    if (!isOpen) throw new Error('ra.auth.auth_check_error');
  },

  checkError: async () => {},

  async logout() {
    const token = sessionToken.get();
    sessionToken.set(null);
    // Offline, the token is still forgotten, and it expires within the day.
    if (token) await call(signOut, {}, { token }).catch(() => {});
  },
};
