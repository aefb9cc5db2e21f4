import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSyncStatus } from '@/hooks/useSyncStatus';

import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { DataDeletionScreen } from '../DataDeletionScreen';
import { SettingsScreen } from '../SettingsScreen';

jest.mock('@/hooks/useSyncStatus');

function setUnsentCount(unsentCount: number) {
  const sendNow = jest.fn(async () => {});
  jest.mocked(useSyncStatus).mockReturnValue({
    unsentCount,
    waitingCount: unsentCount,
    attentionCount: 0,
    isSending: false,
    syncError: null,
    sendNow,
  });
  return sendNow;
}

beforeEach(() => setUnsentCount(0));

describe('Settings', () => {
  test.each([
    ['manager', ['Team']],
    ['superintendent', []],
    ['dispatcher', ['Team', 'Driver mode', 'Join a contractor']],
    ['driver', []],
  ] as const)('a %s gets the rows %j', async (role, expectedRows) => {
    await renderScreen(SettingsScreen, { user: createUser(role) });
    const rows = ['Team', 'Driver mode', 'Join a contractor'];
    expect(rows.filter((row) => screen.queryByText(row))).toEqual(expectedRows);
  });

  test('a saved name shows at once', async () => {
    const server = new FakeApi().reply('PATCH /me', createUser('manager', { name: 'Morgan Lee' }));
    await renderScreen(SettingsScreen, { server });
    fireEvent.press(screen.getByLabelText('Edit profile'));
    fireEvent.changeText(screen.getByLabelText('Your name'), ' Morgan Lee ');
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText('Morgan Lee');
    expect(server.getBodies('PATCH /me')).toEqual([{ name: 'Morgan Lee' }]);
  });

  test('sign-out warns about unsent items', async () => {
    setUnsentCount(3);
    await renderScreen(SettingsScreen, { user: createUser('driver') });
    fireEvent.press(screen.getByText('Sign out'));
    expect(screen.getByText('3 items aren’t sent yet')).toBeOnTheScreen();
  });
});

describe('data deletion', () => {
  test('first tries to send the queue, and warns of what is left', async () => {
    const sendNow = setUnsentCount(1);
    await renderScreen(DataDeletionScreen, { user: createUser('driver') });
    expect(sendNow).toHaveBeenCalledTimes(1);
    expect(screen.getByText('1 item isn’t sent yet')).toBeOnTheScreen();
  });

  test('the only manager must answer who takes over', async () => {
    const members = [createUser('manager'), createUser('superintendent')];
    await renderScreen(DataDeletionScreen, { server: new FakeApi().setRecords('/users', members) });
    await screen.findByText('Who takes over?');
    fireEvent.press(screen.getByText('Delete my data'));
    expect(screen.getByText('Choose who takes over, or choose Nobody.')).toBeOnTheScreen();
  });

  test('a failed request keeps the session', async () => {
    const server = new FakeApi().fail('POST /me/deletion-request');
    const { runtime } = await renderScreen(DataDeletionScreen, {
      server,
      user: createUser('driver'),
    });
    fireEvent.press(screen.getByText('Delete my data'));
    fireEvent.press(screen.getByText('Delete and sign out'));
    await waitFor(() => expect(screen.getByText('Try again')).toBeOnTheScreen());
    expect(runtime.session.store.getState().status).toBe('signedIn');
  });
});
