import { createStore } from 'zustand/vanilla';

import { createApi, getData } from '@/services/api/client';
import { ApiError, hasErrorCode } from '@/services/api/errors';
import type { Services } from '@/services/services';
import { createMutex } from '@/utils/mutex';

import { createSessionStorage, type LateUpload, type User } from './sessionStorage';

export { TOKEN_KEY, type User } from './sessionStorage';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  token: string | null;
  /** The signed-in user. After sign-out it stays set, for the screens that are unmounting. */
  user: User | null;
  /** True for a driver, and for a dispatcher who opened driver mode. */
  isDriverMode: boolean;
  /** Why the sign-in screen is showing, when the user did not sign out. */
  signOutError: unknown;
  /** True when a stored session failed to open, and `restoreSession` may yet open it. */
  canResume: boolean;
  lateUpload: LateUpload | null;
  /** The latest user's locale, or the choice made at sign-in. Null follows the phone. */
  language: User['locale'] | null;
}

export function createAuthorization(token: string) {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function isSessionRefusal(error: unknown): error is ApiError {
  return (
    (error instanceof ApiError && error.status === 401) || hasErrorCode(error, 'account_deleted')
  );
}

export function createSession(services: Services) {
  const sessionStorage = createSessionStorage(services);
  const store = createStore<SessionState>(() => ({
    status: 'restoring',
    token: null,
    user: null,
    isDriverMode: false,
    signOutError: null,
    canResume: false,
    lateUpload: null,
    language: null,
  }));
  const api = createApi({
    apiUrl: services.apiUrl,
    fetch: services.fetch,
    getToken: () => store.getState().token,
    onUnauthorized: handleUnauthorized,
  });
  // Storage tasks run one at a time, so that a restore never reads a half-written session.
  const runExclusively = createMutex();

  /** For a write whose failure the next launch corrects, so that no caller has to handle it. */
  function persistChange(write: () => Promise<void>): Promise<void> {
    return runExclusively(write).catch(() => {});
  }

  function setSignedIn(token: string, user: User, isDriverModeOn: boolean): void {
    store.setState({
      status: 'signedIn',
      token,
      user,
      isDriverMode: user.role === 'driver' || isDriverModeOn,
      signOutError: null,
      canResume: false,
      language: user.locale,
    });
  }

  function setSignedOut(signOutError: unknown, canResume = false): void {
    store.setState({ status: 'signedOut', token: null, signOutError, canResume });
  }

  function startSession(token: string, user: User): Promise<void> {
    return runExclusively(async () => {
      await sessionStorage.writeSession(token, user);
      setSignedIn(token, user, false);
    });
  }

  /** Forgets the session on this phone. The offline queue is not touched. */
  function endSession(signOutError: unknown = null): Promise<void> {
    setSignedOut(signOutError);
    return persistChange(sessionStorage.removeSession);
  }

  function endRefusedSession(token: string, user: User | null, error: ApiError): void {
    if (error.code === 'account_removed' && user?.canDrive) {
      void setLateUpload({ userId: user.id, token });
    }
    void endSession(error);
  }

  function handleUnauthorized(token: string, error: ApiError): void {
    const state = store.getState();
    if (token === state.token) endRefusedSession(token, state.user, error);
  }

  /** Signs out at once, also offline, and asks the server to revoke the session. */
  function signOut(): Promise<void> {
    const { token } = store.getState();
    if (token) api.POST('/auth/sign-out', createAuthorization(token)).catch(() => {});
    return endSession();
  }

  async function openStoredSession(): Promise<void> {
    store.setState({ language: await sessionStorage.readLanguage() });
    const { token, user, isDriverModeOn, lateUpload } = await sessionStorage.readSession();
    store.setState({ lateUpload });
    if (!token) {
      const { signOutError } = store.getState();
      return setSignedOut(isSessionRefusal(signOutError) ? signOutError : null);
    }
    if (user && (user.role === 'driver' || isDriverModeOn)) {
      setSignedIn(token, user, true);
      return void refreshUser();
    }
    try {
      const currentUser = await getData(api.GET('/me', createAuthorization(token)));
      setSignedIn(token, currentUser, false);
      void updateUser(currentUser);
    } catch (error) {
      if (isSessionRefusal(error)) endRefusedSession(token, user, error);
      else if (user?.canDrive) setSignedIn(token, user, true);
      else throw error;
    }
  }

  /**
   * Opens the stored session, unless one is open. A session that can drive opens from the cached
   * user when the server is unreachable. Only the server's refusal deletes a stored session.
   */
  function restoreSession(): Promise<void> {
    return runExclusively(async () => {
      if (store.getState().status === 'signedIn') return;
      await openStoredSession().catch((error: unknown) => setSignedOut(error, true));
    });
  }

  /** Replaces the cached user, unless `user` has signed out since the request. */
  async function updateUser(user: User): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn' || state.user?.id !== user.id) return;
    store.setState({ user, language: user.locale });
    await persistChange(() => sessionStorage.writeUser(user));
  }

  /** Reloads the user. After a failure the cached user stays. */
  async function refreshUser(): Promise<void> {
    if (store.getState().status !== 'signedIn') return;
    await getData(api.GET('/me')).then(updateUser, () => {});
  }

  function setDriverMode(isDriverMode: boolean): void {
    const { user } = store.getState();
    if (user?.role !== 'dispatcher') return;
    store.setState({ isDriverMode });
    void persistChange(() => sessionStorage.writeDriverMode(user.id, isDriverMode));
    // `canDrive` changes when a dispatcher first assigns themselves.
    void refreshUser();
  }

  function setLanguage(language: User['locale']): void {
    store.setState({ language });
    void persistChange(() => sessionStorage.writeLanguage(language));
  }

  function setLateUpload(lateUpload: LateUpload | null): Promise<void> {
    store.setState({ lateUpload });
    return persistChange(() => sessionStorage.writeLateUpload(lateUpload));
  }

  services.connectivity.onForegroundChange((isInForeground) => {
    if (isInForeground) void refreshUser();
  });

  return {
    store,
    api,
    startSession,
    endSession,
    signOut,
    restoreSession,
    handleUnauthorized,
    updateUser,
    refreshUser,
    setDriverMode,
    setLanguage,
    clearLateUpload: () => setLateUpload(null),
  };
}

export type Session = ReturnType<typeof createSession>;
