import { act, screen, waitFor } from '@testing-library/react-native';

import { createDriverAssignment, createDriverTicket } from '../../../../test/factories/driver';
import {
  createServerOnShift,
  pressControl,
  renderDriverScreen,
} from '../../../../test/renderDriverScreen';
import { LoadTicketScreen } from '../LoadTicketScreen';

async function renderAfterOneLoad(assignment = createDriverAssignment()) {
  const server = createServerOnShift({
    assignments: [assignment],
    tickets: [createDriverTicket()],
  });
  return renderDriverScreen(LoadTicketScreen, server);
}

test('a repeat load needs only the submit button', async () => {
  const { server } = await renderAfterOneLoad();

  await pressControl('Submit load');

  await waitFor(() =>
    expect(server.getBodies('POST /tickets')).toMatchObject([
      { material: 'Gravel', quantity: '18.10', unit: 't' },
    ]),
  );
});

test('a second tap on the submit button makes no second ticket', async () => {
  const { server } = await renderAfterOneLoad();

  await pressControl('Submit load');
  await pressControl('Submit load');

  await waitFor(() => expect(server.getBodies('POST /tickets')).toHaveLength(1));
});

test('under a per-ton rate the quantity must be entered', async () => {
  const { server } = await renderAfterOneLoad(
    createDriverAssignment({ requiresQuantityEntry: true }),
  );

  await pressControl('Submit load');

  expect(screen.getByText('Enter a quantity above 0.')).toBeOnTheScreen();
  expect(server.getBodies('POST /tickets')).toEqual([]);
});

test('typed digits replace the prefilled quantity, and too much is refused', async () => {
  const { server } = await renderAfterOneLoad();

  for (const name of ['3', '0', 'Submit load']) await pressControl(name);

  expect(screen.getByLabelText('Quantity: 30')).toBeOnTheScreen();
  expect(screen.getByText(/Over capacity.*the limit is 27/)).toBeOnTheScreen();
  expect(server.getBodies('POST /tickets')).toEqual([]);
});

test('a failed write is shown, and the entry stays', async () => {
  const { services } = await renderAfterOneLoad();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

  for (const name of ['9', 'Submit load']) await pressControl(name);

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Quantity: 9')).toBeOnTheScreen();
});

/** Renders the form with a photo that is being resized until `finishPhoto` is called. */
async function renderWhileResizingPhoto() {
  const rendered = await renderAfterOneLoad();
  const { photos } = rendered.services;
  const { capturePhoto } = photos;
  let resolvePhoto = () => {};
  photos.capturePhoto = () =>
    new Promise((resolve) => (resolvePhoto = () => resolve(capturePhoto())));
  await pressControl('Add photo');
  return { ...rendered, finishPhoto: () => act(async () => resolvePhoto()) };
}

test('a quantity typed while the photo is resized is the one submitted', async () => {
  const { server, finishPhoto } = await renderWhileResizingPhoto();

  await pressControl('9');
  await finishPhoto();
  await pressControl('Submit load');

  await waitFor(() =>
    expect(server.getBodies('POST /tickets')).toMatchObject([{ quantity: '9.00' }]),
  );
});

test('a load submitted while the photo is resized keeps the photo', async () => {
  const { server, runtime, finishPhoto } = await renderWhileResizingPhoto();
  server.isOffline = true;

  await pressControl('Submit load');
  await finishPhoto();

  await waitFor(() =>
    expect(runtime.driver.store.getState().operations).toContainEqual(
      expect.objectContaining({ kind: 'load', photoName: 'photo-1.jpg' }),
    ),
  );
});

test('a denied camera skips the photo', async () => {
  const { services } = await renderAfterOneLoad();
  services.photos.isCameraDenied = true;

  await pressControl('Add photo');

  expect(await screen.findByText(/goes without a photo/)).toBeOnTheScreen();
});
