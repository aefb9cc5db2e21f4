import { NetworkError } from '@/services/api/errors';

import { createUser } from '../../../test/factories/users';
import { FakeApi } from '../../../test/fakes/api';
import { createFakeServices } from '../../../test/fakes/services';
import { createSession, TOKEN_KEY, type User } from '../session';

const TOKEN = 'token-1';

function waitForPendingTasks() {
  return new Promise((resolve) => setTimeout(resolve, 20));
}

/** A phone on which `user` has signed in. `launchApp` starts a new process on its storage. */
async function createPhone(user: User) {
  const server = new FakeApi().reply('GET /me', user).reply('POST /auth/sign-out', {});
  const services = createFakeServices(server);
  const session = createSession(services);
  await session.startSession(TOKEN, user);

  async function launchApp() {
    const newSession = createSession(services);
    await newSession.restoreSession();
    await waitForPendingTasks();
    return { ...newSession, state: newSession.store.getState() };
  }
  return { server, services, session, launchApp };
}

describe('a launch without the server', () => {
  test.each([
    ['a driver', createUser('driver')],
    ['an owner-operator', createUser('dispatcher', { canDrive: true })],
  ])('opens driver mode for %s', async (_, user) => {
    const { server, launchApp } = await createPhone(user);
    server.isOffline = true;
    expect((await launchApp()).state).toMatchObject({
      status: 'signedIn',
      isDriverMode: true,
      user,
    });
  });

  test.each(['manager', 'superintendent', 'dispatcher'] as const)(
    'shows a %s the reason',
    async (role) => {
      const { server, launchApp } = await createPhone(createUser(role));
      server.isOffline = true;
      expect((await launchApp()).state).toMatchObject({
        status: 'signedOut',
        signOutError: expect.any(NetworkError),
        canResume: true,
      });
    },
  );

  test('can resume once the server answers', async () => {
    const { server, launchApp } = await createPhone(createUser('manager'));
    server.isOffline = true;
    const session = await launchApp();
    server.isOffline = false;
    await session.restoreSession();
    expect(session.store.getState()).toMatchObject({ status: 'signedIn', token: TOKEN });
  });
});

test('a driver’s session opens without waiting for the server', async () => {
  const { server, launchApp } = await createPhone(createUser('driver'));
  const releaseReply = server.delay('GET /me');
  expect((await launchApp()).state.status).toBe('signedIn');
  releaseReply();
});

test('an owner-operator who reaches the server opens the office tabs', async () => {
  const { launchApp } = await createPhone(createUser('dispatcher', { canDrive: true }));
  expect((await launchApp()).state).toMatchObject({ status: 'signedIn', isDriverMode: false });
});

test('a dispatcher’s driver mode survives a restart', async () => {
  const { session, launchApp } = await createPhone(createUser('dispatcher'));
  session.setDriverMode(true);
  await waitForPendingTasks();
  expect((await launchApp()).state.isDriverMode).toBe(true);
});

test('a secret storage read error keeps the session', async () => {
  const { services, launchApp } = await createPhone(createUser('driver'));
  jest.spyOn(services.secretStorage, 'getItem').mockRejectedValueOnce(new Error('Locked.'));
  expect((await launchApp()).state).toMatchObject({ status: 'signedOut', canResume: true });
  expect((await launchApp()).state.status).toBe('signedIn');
});

test('an unreadable cached user is fetched again', async () => {
  const { services, launchApp } = await createPhone(createUser('driver'));
  services.storage.values.set('session.user', '{"id":');
  expect((await launchApp()).state.user).toEqual(createUser('driver'));
});

test('two restores at once ask the server once', async () => {
  const { server, services } = await createPhone(createUser('manager'));
  const session = createSession(services);
  await Promise.all([session.restoreSession(), session.restoreSession()]);
  expect(server.getBodies('GET /me')).toHaveLength(1);
});

test('the cached user refreshes when the app returns to the foreground', async () => {
  const { server, services, launchApp } = await createPhone(createUser('driver'));
  server.reply('GET /me', createUser('driver', { name: 'Drew Carter', locale: 'es' }));
  services.connectivity.setForeground(true);
  await waitForPendingTasks();
  server.isOffline = true;
  expect((await launchApp()).state).toMatchObject({
    user: { name: 'Drew Carter' },
    language: 'es',
  });
});

describe.each(['driver', 'manager'] as const)('a %s’s refused session', (role) => {
  test('is deleted, and the reason is shown', async () => {
    const { server, services, launchApp } = await createPhone(createUser(role));
    server.refuse('GET /me', 401, 'unauthenticated');
    expect((await launchApp()).state).toMatchObject({
      status: 'signedOut',
      signOutError: { code: 'unauthenticated' },
      canResume: false,
    });
    expect(services.secretStorage.values.size).toBe(0);
  });
});

test('a late 401 for an earlier token keeps the new session', async () => {
  const { server, session } = await createPhone(createUser('driver'));
  const releaseReply = server.refuse('GET /me', 401, 'unauthenticated').delay('GET /me');
  const refresh = session.refreshUser();
  await waitForPendingTasks();
  await session.startSession('token-2', createUser('manager'));
  releaseReply();
  await refresh;
  expect(session.store.getState()).toMatchObject({ status: 'signedIn', token: 'token-2' });
});

test('a removed driver’s token is kept for uploads, until it is cleared', async () => {
  const user = createUser('driver');
  const { server, launchApp } = await createPhone(user);
  server.refuse('GET /me', 401, 'account_removed');
  await launchApp();

  const { state, clearLateUpload } = await launchApp();
  expect(state).toMatchObject({ token: null, lateUpload: { userId: user.id, token: TOKEN } });

  await clearLateUpload();
  expect((await launchApp()).state.lateUpload).toBeNull();
});

describe('sign-out', () => {
  test('asks the server to revoke the session', async () => {
    const { server, session } = await createPhone(createUser('manager'));
    await session.signOut();
    await waitForPendingTasks();
    const [request] = server.requests;
    expect(request?.route).toBe('POST /auth/sign-out');
    expect(request?.headers.get('Authorization')).toBe(`Bearer ${TOKEN}`);
  });

  test('works offline', async () => {
    const { server, services, session } = await createPhone(createUser('driver'));
    server.isOffline = true;
    await session.signOut();
    expect(services.secretStorage.values.has(TOKEN_KEY)).toBe(false);
  });

  test('leaves other stored items, such as the queue', async () => {
    const { services, session } = await createPhone(createUser('driver'));
    await services.storage.setItem('queue.1', 'ticket');
    await session.signOut();
    expect(services.storage.values.get('queue.1')).toBe('ticket');
  });

  test('keeps the language', async () => {
    const { session, launchApp } = await createPhone(createUser('driver', { locale: 'es' }));
    await session.signOut();
    expect((await launchApp()).state).toMatchObject({ status: 'signedOut', language: 'es' });
  });
});
