import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { MapProps } from '@/services/map/types';

import { createProject } from '../../../../test/factories/projects';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { createFakeServices } from '../../../../test/fakes/services';
import { renderScreen } from '../../../../test/renderScreen';
import { ProjectFormScreen } from '../ProjectFormScreen';

const POSITION = { lat: 41.8, lng: -88 };

function UnavailableMap({ onUnavailable }: MapProps) {
  useEffect(() => onUnavailable?.(), [onUnavailable]);
  return null;
}

function createServer() {
  return new FakeApi().setRecords('/projects', [createProject()]).setRecords('/users', []);
}

async function pressButton(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
}

/** Fills in the form, and opens the editor of a named load site that has no pin. */
async function startProject(serviceOverrides = {}) {
  const server = createServer();
  const services = { ...createFakeServices(server), ...serviceOverrides };
  await renderScreen(ProjectFormScreen, { server, services });
  fireEvent.changeText(screen.getByLabelText('Project name'), ' Mill Creek ');
  fireEvent.changeText(screen.getByLabelText('Job number'), '2390');
  await pressButton('Add load site');
  fireEvent.changeText(screen.getByLabelText('Site name'), 'Ridge Quarry');
  return { server, services };
}

async function submitProject(server: FakeApi) {
  await pressButton('Save site');
  await pressButton('Create project');
  await waitFor(() => expect(server.getBodies('POST /projects')).toHaveLength(1));
  return server.getBodies('POST /projects')[0];
}

test('a site is pinned by a tap and saved with its radius', async () => {
  const { server } = await startProject();
  fireEvent.press(screen.getByLabelText('Site map'), POSITION);
  await pressButton('Increase Radius');
  expect(await submitProject(server)).toMatchObject({
    name: 'Mill Creek',
    sites: [{ name: 'Ridge Quarry', type: 'load', radiusM: 200, ...POSITION }],
  });
});

test('a site is pinned at the position of the phone', async () => {
  const { server, services } = await startProject();
  services.location.currentPosition = POSITION;
  await pressButton('Use my location');
  await screen.findByText('Tap the map to move the pin');
  expect(await submitProject(server)).toMatchObject({ sites: [POSITION] });
});

test('a missing position is explained', async () => {
  await startProject();
  await pressButton('Use my location');
  expect(await screen.findByText(/Can’t get your location/)).toBeOnTheScreen();
});

test('a build without a map takes pasted coordinates', async () => {
  const { server } = await startProject({ Map: UnavailableMap });
  fireEvent.changeText(screen.getByLabelText('Coordinates'), '41.8, -88.0');
  expect(await submitProject(server)).toMatchObject({ sites: [POSITION] });
});

test('a site without a pin is not saved', async () => {
  await startProject();
  await pressButton('Save site');
  expect(await screen.findByText('Tap the map to pin this site.')).toBeOnTheScreen();
});

test('a retry after a failed save sends the same project', async () => {
  const { server } = await startProject();
  server.fail('POST /projects');
  fireEvent.press(screen.getByLabelText('Site map'), POSITION);
  const body = await submitProject(server);
  fireEvent.press(await screen.findByText('Try again'));
  await waitFor(() => expect(server.getBodies('POST /projects')).toEqual([body, body]));
});

test('a removed site is left out of the saved project', async () => {
  const server = createServer().reply('PUT /projects/project-1', createProject());
  await renderScreen(ProjectFormScreen, { server, params: { projectId: 'project-1' } });
  fireEvent.press(await screen.findByText('Dump site · 150 m'));
  await pressButton('Remove site');
  fireEvent.press(await screen.findByText('Remove site'));
  await pressButton('Save changes');
  await waitFor(() =>
    expect(server.getBodies('PUT /projects/project-1')).toMatchObject([
      { sites: [{ id: 'site-1' }] },
    ]),
  );
});

test('a superintendent is denied the form', async () => {
  await renderScreen(ProjectFormScreen, { user: createUser('superintendent') });
  expect(screen.getByText('Access denied')).toBeOnTheScreen();
});
