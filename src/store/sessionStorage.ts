import type { Schemas } from '@/services/api/client';
import type { Services } from '@/services/services';

export type User = Schemas['UserOut'];

/** The token with which a removed driver's phone may still upload that driver's queue. */
export interface LateUpload {
  userId: string;
  token: string;
}

export const TOKEN_KEY = 'session.token';
const LATE_UPLOAD_KEY = 'session.lateUpload';
const USER_KEY = 'session.user';
const DRIVER_MODE_KEY = 'session.driverModeUserId';
const LANGUAGE_KEY = 'session.language';

function parseStoredJson<Value>(json: string | null): Value | null {
  try {
    return JSON.parse(json ?? 'null');
  } catch {
    return null;
  }
}

/** What the session keeps across launches. Tokens go to the secret storage only. */
export function createSessionStorage({
  storage,
  secretStorage,
}: Pick<Services, 'storage' | 'secretStorage'>) {
  async function readSession() {
    const [token, lateUpload, user, driverModeUserId] = await Promise.all([
      secretStorage.getItem(TOKEN_KEY),
      secretStorage.getItem(LATE_UPLOAD_KEY).then(parseStoredJson<LateUpload>),
      storage.getItem(USER_KEY).then(parseStoredJson<User>),
      storage.getItem(DRIVER_MODE_KEY),
    ]);
    return { token, lateUpload, user, isDriverModeOn: driverModeUserId === user?.id };
  }

  async function writeUser(user: User): Promise<void> {
    await storage.setItem(USER_KEY, JSON.stringify(user));
    await writeLanguage(user.locale);
  }

  /** The old user goes first, so that a crash never pairs a token with another user. */
  async function writeSession(token: string, user: User): Promise<void> {
    await removeUser();
    await secretStorage.setItem(TOKEN_KEY, token);
    await writeUser(user);
  }

  async function removeUser(): Promise<void> {
    await storage.removeItem(USER_KEY);
    await storage.removeItem(DRIVER_MODE_KEY);
  }

  async function removeSession(): Promise<void> {
    await secretStorage.removeItem(TOKEN_KEY);
    await removeUser();
  }

  function writeLateUpload(lateUpload: LateUpload | null): Promise<void> {
    return lateUpload
      ? secretStorage.setItem(LATE_UPLOAD_KEY, JSON.stringify(lateUpload))
      : secretStorage.removeItem(LATE_UPLOAD_KEY);
  }

  function writeDriverMode(userId: string, isOn: boolean): Promise<void> {
    return isOn ? storage.setItem(DRIVER_MODE_KEY, userId) : storage.removeItem(DRIVER_MODE_KEY);
  }

  function readLanguage() {
    return storage.getItem(LANGUAGE_KEY) as Promise<User['locale'] | null>;
  }

  function writeLanguage(language: User['locale']): Promise<void> {
    return storage.setItem(LANGUAGE_KEY, language);
  }

  return {
    readSession,
    writeSession,
    removeSession,
    writeUser,
    writeLateUpload,
    writeDriverMode,
    readLanguage,
    writeLanguage,
  };
}
