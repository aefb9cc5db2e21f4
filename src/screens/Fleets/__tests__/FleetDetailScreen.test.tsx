import { fireEvent, screen } from '@testing-library/react-native';

import { createFleetLink, createProject } from '../../../../test/factories/projects';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { FleetDetailScreen } from '../FleetDetailScreen';

function renderDetail(link = createFleetLink(), user = createUser('manager')) {
  const server = new FakeApi()
    .setRecords('/fleet-links', [link])
    .setRecords('/projects', [createProject()])
    .setRecords('/rates', []);
  return renderScreen(FleetDetailScreen, { server, user, params: { fleetLinkId: link.id } });
}

test('a first rate is sent in cents and without a date', async () => {
  const { server } = await renderDetail();
  server.fail('POST /rates');
  fireEvent.press(await screen.findByText('No rate yet'));
  fireEvent.press(await screen.findByText('Per ton'));
  fireEvent.changeText(screen.getByLabelText('Amount (USD)'), '8.75');
  fireEvent.press(screen.getByText('Save rate'));
  await screen.findByText('Try again');
  expect(server.getBodies('POST /rates')).toMatchObject([
    { basis: 'per_ton', amountCents: 875, effectiveDate: null, fleetCompanyId: 'fleet-1' },
  ]);
});

test('a superintendent can change nothing', async () => {
  await renderDetail(createFleetLink(), createUser('superintendent'));
  fireEvent.press(await screen.findByText('No rate yet'));
  await screen.findByText(/hasn’t set a rate/);
  expect(screen.queryByText(/Save rate|Change projects|Remove fleet/)).toBeNull();
});

test('unchecking a project warns that its shifts end', async () => {
  await renderDetail();
  fireEvent.press(await screen.findByText('Change projects'));
  fireEvent.press(await screen.findByRole('checkbox'));
  expect(screen.getByText(/shifts end now/)).toBeOnTheScreen();
});

test('an expired invite is marked and can be resent', async () => {
  const invite = { id: 'invite-1', email: 'dana@example.com', expiresAt: '2020-01-01T00:00:00Z' };
  const { server } = await renderDetail(createFleetLink({ status: 'invited', invite }));
  server.reply('POST /invites/invite-1/resend', invite);
  await screen.findByText('Invite expired');
  fireEvent.press(screen.getByText('Resend invite'));
  expect(await screen.findByText('Invite sent to dana@example.com')).toBeOnTheScreen();
});
