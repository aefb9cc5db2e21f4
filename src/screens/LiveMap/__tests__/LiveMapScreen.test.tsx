import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import type { TruckStatus } from '@/domain/truckStatus';
import type { MapProps } from '@/services/map/types';

import { createTicket } from '../../../../test/factories/tickets';
import { createTruckStatus } from '../../../../test/factories/trucks';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { fakeCamera } from '../../../../test/fakes/FakeMap';
import { createFakeServices } from '../../../../test/fakes/services';
import { renderScreen } from '../../../../test/renderScreen';
import * as MapHeaderModule from '../components/MapHeader';
import * as StatusFiltersModule from '../components/StatusFilters';
import * as TruckMarkerModule from '../components/TruckMarker';
import { FleetMapScreen } from '../FleetMapScreen';
import { LiveMapScreen } from '../LiveMapScreen';

const STATUSES_ROUTE = 'GET /projects/project-1/truck-statuses';
const SITE = {
  id: 'site-1',
  name: 'Ridge Quarry',
  type: 'load',
  lat: 41.8,
  lng: -88,
  radiusM: 150,
};
const PROJECT = { id: 'project-1', name: 'Route 9 Widening', status: 'active', sites: [SITE] };

function getMinutesAgo(minuteCount: number) {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

function createServer(trucks: TruckStatus[]) {
  return new FakeApi()
    .setRecords('/projects', [PROJECT])
    .setRecords('/tickets', [])
    .setRecords('/tickets/day-totals', [])
    .reply('GET /truck-statuses', { items: trucks })
    .reply(STATUSES_ROUTE, { items: trucks });
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderMap(server: FakeApi, params = {}, services = createFakeServices(server)) {
  services.realtime.connect();
  const result = await renderScreen(LiveMapScreen, {
    server,
    services,
    params: { projectId: PROJECT.id, ...params },
  });
  await advanceTime(10);
  return result;
}

function getMarkerLabels() {
  return screen.queryAllByLabelText(/^Truck \d+, /).map(({ props }) => props.accessibilityLabel);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a status event changes the marker', async () => {
  const { services } = await renderMap(createServer([createTruckStatus('214')]));
  services.realtime.replayEvents(['truck:status', createTruckStatus('214', { status: 'on_site' })]);
  await advanceTime(10);
  expect(getMarkerLabels()).toEqual(['Truck 214, On-Site']);
});

test('a ping among 500 trucks renders its own marker and not the screen', async () => {
  const trucks = Array.from({ length: 500 }, (_, index) => createTruckStatus(String(index)));
  const renderSpies = [
    jest.spyOn(TruckMarkerModule, 'TruckMarker'),
    jest.spyOn(MapHeaderModule, 'MapHeader'),
    jest.spyOn(StatusFiltersModule, 'StatusFilters'),
  ];
  const { services } = await renderMap(createServer(trucks));
  expect(renderSpies.map(({ mock }) => mock.calls.length > 0)).toEqual([true, true, true]);
  renderSpies.forEach((spy) => spy.mockClear());

  services.realtime.replayEvents(['truck:positions', [createTruckStatus('214', { lat: 41.82 })]]);
  await advanceTime(10);

  expect(renderSpies.map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
});

test('a truck turns to "No signal" without an event', async () => {
  await renderMap(createServer([createTruckStatus('214', { updatedAt: getMinutesAgo(4.9) })]));
  expect(getMarkerLabels()).toEqual(['Truck 214, En Route']);
  await advanceTime(10_000);
  expect(getMarkerLabels()).toEqual(['Truck 214, No signal']);
});

test('the map refetches every 30 s while pings keep arriving', async () => {
  const { server, services } = await renderMap(createServer([createTruckStatus('214')]));
  for (let index = 0; index < 3; index += 1) {
    services.realtime.replayEvents(['truck:positions', [createTruckStatus('214')]]);
    await advanceTime(11_000);
  }
  expect(server.getBodies(STATUSES_ROUTE)).toHaveLength(2);
});

test('a delayed event does not bring back an ended shift', async () => {
  const { services } = await renderMap(createServer([]));
  services.realtime.replayEvents(['truck:positions', [createTruckStatus('214')]]);
  await advanceTime(10);
  expect(screen.getByText('No trucks on shift')).toBeOnTheScreen();
});

test('a lost connection is announced', async () => {
  const { services } = await renderMap(createServer([createTruckStatus('214')]));
  act(() => services.realtime.disconnect());
  await advanceTime(3000);
  expect(screen.getByText(/^Reconnecting/)).toBeOnTheScreen();
});

test('a filter shows and frames only its trucks', async () => {
  await renderMap(
    createServer([createTruckStatus('214'), createTruckStatus('305', { status: 'dumping' })]),
  );
  fireEvent.press(screen.getByText('Dumping 1'));
  expect(getMarkerLabels()).toEqual(['Truck 305, Dumping']);
  expect(fakeCamera.fitTo).toHaveBeenLastCalledWith([expect.objectContaining({ id: 'truck-305' })]);
});

test('the status param presets the filter', async () => {
  const trucks = [createTruckStatus('214'), createTruckStatus('305', { status: 'loaded' })];
  await renderMap(createServer(trucks), { status: 'loaded' });
  expect(getMarkerLabels()).toEqual(['Truck 305, Loaded']);
});

test('the truckId param opens the sheet, which gives the reason for "No signal"', async () => {
  const truck = createTruckStatus('309', { updatedAt: null, locationIssue: 'turned_off' });
  await renderMap(createServer([truck]), { truckId: truck.truckId });
  expect(screen.getByText('Location is turned off')).toBeOnTheScreen();
});

test('the sheet shows the current load and opens its ticket', async () => {
  const ticket = createTicket({ state: 'open', number: 7, material: 'Gravel', quantity: '18.10' });
  const server = createServer([createTruckStatus('214')]).setRecords('/tickets', [ticket]);
  const { onNavigate } = await renderMap(server);
  fireEvent.press(screen.getByLabelText('Truck 214, En Route'));

  expect(await screen.findByText('18.1 tons of Gravel to North Fill')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('#0007'));
  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({ params: { ticketId: ticket.id } });
});

test('the call-out lists the trucks that have waited over 20 minutes', async () => {
  const trucks = [25, 40, 5].map((minutes) =>
    createTruckStatus(String(minutes), { status: 'on_site', statusSince: getMinutesAgo(minutes) }),
  );
  await renderMap(createServer(trucks));
  fireEvent.press(screen.getByText('2 trucks have waited over 20 min'));
  await advanceTime(100);
  expect(screen.getAllByText(/^Waiting for/)).toHaveLength(2);
});

test('a phone without a map gets the searchable list', async () => {
  function UnavailableMap({ onUnavailable }: MapProps) {
    useEffect(() => onUnavailable?.(), [onUnavailable]);
    return <></>;
  }
  const server = createServer([createTruckStatus('214'), createTruckStatus('305')]);
  await renderMap(server, {}, { ...createFakeServices(server), Map: UnavailableMap });
  fireEvent.changeText(screen.getByLabelText('Truck, driver or fleet'), '305');
  await advanceTime(100);
  expect(screen.getByText(/^Truck \d+$/)).toHaveTextContent('Truck 305');
});

test("the fleet map joins the room of each of its trucks' projects", async () => {
  const trucks = [createTruckStatus('214'), createTruckStatus('305', { projectId: 'project-2' })];
  const { services } = await renderScreen(FleetMapScreen, {
    server: createServer(trucks),
    user: createUser('dispatcher'),
  });
  await advanceTime(10);
  expect([...services.realtime.joinedProjectIds]).toEqual(['project-1', 'project-2']);
});
