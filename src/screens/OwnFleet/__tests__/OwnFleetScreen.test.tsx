import { fireEvent, screen } from '@testing-library/react-native';

import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { OwnFleetScreen } from '../OwnFleetScreen';

async function addTruck(server: FakeApi) {
  await renderScreen(OwnFleetScreen, { server, user: createUser('dispatcher') });
  fireEvent.press(await screen.findByText('Add truck'));
  fireEvent.changeText(await screen.findByLabelText('Truck number'), '214');
  fireEvent.changeText(screen.getByLabelText('License plate'), 'HL 214');
  fireEvent.press(screen.getByText('Tandem'));
  fireEvent.changeText(screen.getByLabelText('Capacity (tons)'), '16,4');
  fireEvent.press(screen.getByText('Save truck'));
}

test('an added truck appears in the list', async () => {
  await addTruck(new FakeApi().setRecords('/trucks', []));
  expect(await screen.findByText('Tandem · 16.4 tons · HL 214')).toBeOnTheScreen();
});

test('a taken number is shown beside its field, and the input is kept', async () => {
  const server = new FakeApi()
    .setRecords('/trucks', [])
    .refuse('POST /trucks', 409, 'truck_number_taken', { number: '214' });
  await addTruck(server);
  expect(await screen.findByRole('alert')).toHaveTextContent('You already have a truck 214.');
  expect(screen.getByLabelText('License plate')).toHaveDisplayValue('HL 214');
});
