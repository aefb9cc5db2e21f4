import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { createUser } from './factories/users';
import { FakeDriverApi } from './fakes/driverApi';
import { createFakeServices } from './fakes/services';
import { renderScreen } from './renderScreen';

/** Renders a screen for a driver whose work comes from `server`. */
export async function renderDriverScreen(
  Screen: ComponentType<never>,
  server: FakeDriverApi,
  services = createFakeServices(server),
  params?: object,
) {
  const result = await renderScreen(Screen, {
    server,
    services,
    params,
    user: createUser('driver'),
  });
  await act(() => result.runtime.driver.refresh());
  return result;
}

export function createServerOnShift(...args: ConstructorParameters<typeof FakeDriverApi>) {
  const server = new FakeDriverApi(...args);
  server.startShift();
  return server;
}

/** Presses the last control with this name, which is a sheet's when one is open. */
export async function pressControl(name: string | RegExp, role: 'button' | 'radio' = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)!));
}
