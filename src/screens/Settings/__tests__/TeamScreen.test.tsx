import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { TeamScreen } from '../TeamScreen';

const INVITE = {
  id: 'invite-1',
  email: 'alex@example.com',
  role: 'superintendent',
  inviteCode: 'ABCDEFGH',
  expiresAt: '2100-01-01T00:00:00Z',
};

function createServer(invite = INVITE) {
  return new FakeApi()
    .setRecords('/users', [createUser('manager')])
    .setRecords('/invites', [invite]);
}

async function sendInvite(server: FakeApi) {
  await renderScreen(TeamScreen, { server });
  await screen.findByText(INVITE.email);
  fireEvent.press(screen.getByLabelText('Invite someone'));
  fireEvent.changeText(screen.getByLabelText('Their email'), 'sam@example.com');
  fireEvent.press(screen.getByText('Send invite'));
}

test('a shared invite holds its email, code and link', async () => {
  const { services } = await renderScreen(TeamScreen, { server: createServer() });
  fireEvent.press(await screen.findByText(INVITE.email));
  fireEvent.press(screen.getByText('Share invite'));
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/alex@example\.com.*ABCD-EFGH.*api\.example\.com\/join\/ABCDEFGH/),
  );
});

test('an expired invite can be resent but not shared', async () => {
  const server = createServer({ ...INVITE, expiresAt: '2020-01-01T00:00:00Z' });
  await renderScreen(TeamScreen, { server: server.reply('POST /invites/invite-1/resend', INVITE) });
  fireEvent.press(await screen.findByText(INVITE.email));
  expect(screen.queryByText('Share invite')).toBeNull();
  fireEvent.press(screen.getByText('Resend'));
  expect(await screen.findByText('Invite sent again to alex@example.com.')).toBeOnTheScreen();
});

test('an invite whose mail failed says so', async () => {
  await sendInvite(createServer().reply('POST /invites', { ...INVITE, isMailSent: false }));
  expect(await screen.findByText(/We couldn’t email the invite/)).toBeOnTheScreen();
});

test('inviting a member is explained beside the email', async () => {
  await sendInvite(createServer().refuse('POST /invites', 409, 'already_member'));
  expect(await screen.findByRole('alert')).toHaveTextContent(
    'This person is already on your team.',
  );
});

test('users cannot remove themselves', async () => {
  await renderScreen(TeamScreen, { server: createServer() });
  fireEvent.press(await screen.findByText('Sam Example'));
  expect(screen.getByText(/Runs every project/)).toBeOnTheScreen();
  expect(screen.queryByText('Remove from team')).toBeNull();
});
