import { createStore } from 'zustand/vanilla';

import { createApi, getData, type Schemas } from '@/services/api/client';
import { isTransientError } from '@/services/api/errors';
import type { Services } from '@/services/services';

export type User = Schemas['UserOut'];

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  /** The signed-in user. After sign-out it stays set, for the screens that are unmounting. */
  user: User | null;
  /** True for a driver, and for a dispatcher who opened driver mode. */
  isDriverMode: boolean;
  /** Why the sign-in screen is showing, when the user did not sign out. */
  signOutError: unknown;
}

export const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

export function createSession({ apiUrl, fetch, storage, secretStorage }: Services) {
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    token: null,
    user: null,
    isDriverMode: false,
    signOutError: null,
  }));

  const api = createApi({
    apiUrl,
    fetch,
    getToken: () => store.getState().token,
    onUnauthorized(token, error) {
      if (token === store.getState().token) void endSession(error);
    },
  });

  async function startSession(token: string, user: User): Promise<void> {
    await storage.setItem(USER_KEY, JSON.stringify(user));
    await secretStorage.setItem(TOKEN_KEY, token);
    const isDriverMode = user.role === 'driver';
    store.setState({ status: 'signedIn', token, user, isDriverMode, signOutError: null });
  }

  async function endSession(signOutError: unknown = null): Promise<void> {
    store.setState({ status: 'signedOut', token: null, signOutError });
    await secretStorage.removeItem(TOKEN_KEY);
    await storage.removeItem(USER_KEY);
  }

  /** Resumes the stored session. A driver's opens from the cached user, without the server. */
  async function restoreSession(): Promise<void> {
    try {
      const token = await secretStorage.getItem(TOKEN_KEY);
      if (!token) return store.setState({ status: 'signedOut' });
      const user: User | null = JSON.parse((await storage.getItem(USER_KEY)) ?? 'null');
      if (user?.role === 'driver') {
        return store.setState({ status: 'signedIn', token, user, isDriverMode: true });
      }
      const headers = { Authorization: `Bearer ${token}` };
      await startSession(token, await getData(api.GET('/me', { headers })));
    } catch (error) {
      store.setState({ status: 'signedOut', signOutError: isTransientError(error) ? error : null });
    }
  }

  function setDriverMode(isDriverMode: boolean): void {
    store.setState({ isDriverMode });
  }

  return { store, api, startSession, endSession, restoreSession, setDriverMode };
}

export type Session = ReturnType<typeof createSession>;
