import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addCalendarDays, getToday } from '@/domain/dates';

import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { ReportsScreen } from '../ReportsScreen';
import { TruckReportScreen } from '../TruckReportScreen';

const PROJECT = {
  id: 'project-1',
  name: 'Route 9 Widening',
  jobNumber: '24/17',
  startDate: '2020-01-01',
  timeZone: 'Pacific/Kiritimati',
};
const FIGURES = {
  loadCount: 1,
  tons: '18.00',
  cubicYards: '0.00',
  averageWaitSeconds: 600,
  averageHaulSeconds: 1800,
  averageDumpSeconds: 300,
  averageReturnSeconds: null,
  averageCycleSeconds: null,
  efficiencyPercent: null,
  loadsPerTruckHour: 1.33,
  totalWaitSeconds: 600,
};
const FLEET = { ...FIGURES, fleetCompanyId: 'fleet-1', fleetName: 'Example Hauling' };
const REPORT = {
  overall: FIGURES,
  ticketCount: 1,
  fleets: [FLEET],
  trucks: [
    { ...FLEET, truckId: 'truck-1', truckNumber: '214' },
    { ...FLEET, truckId: 'truck-2', truckNumber: '207', averageWaitSeconds: 900 },
    { ...FLEET, truckId: 'truck-3', truckNumber: '330', fleetCompanyId: 'fleet-2' },
  ],
  materials: [{ material: 'Gravel', loadCount: 1, tons: '18.00', cubicYards: '0.00' }],
  hours: [{ hour: 8, loadCount: 1, averageWaitSeconds: 600, totalWaitSeconds: 600 }],
};

function createServer(report: object = REPORT) {
  return new FakeApi()
    .setRecords('/projects', [PROJECT])
    .reply('GET /projects/project-1/report', report);
}

function renderReports(report?: object) {
  const params = { projectId: PROJECT.id };
  return renderScreen(ReportsScreen, { server: createServer(report), params });
}

test('a missing figure is a dash and not zero', async () => {
  await renderReports();

  expect(await screen.findByLabelText('Wait: 10 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return: –')).toBeOnTheScreen();
});

test('the fleet chart shows the chosen measure', async () => {
  await renderReports();

  fireEvent.press(await screen.findByLabelText('Compare by: Loads'));
  fireEvent.press(screen.getByText('Haul time'));

  expect(screen.getByLabelText('Example Hauling: 30 min')).toBeOnTheScreen();
});

test('the export covers the last 7 days in project time, under a safe file name', async () => {
  const { services } = await renderReports();
  await screen.findByText('By fleet');

  fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));

  const end = getToday(PROJECT.timeZone);
  const start = addCalendarDays(end, -6);
  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({
        url: expect.stringContaining(`report.csv?startDate=${start}&endDate=${end}`),
        fileName: `tickets-24-17-${start}-${end}.csv`,
      }),
    ),
  );
});

test('an empty range offers the whole project', async () => {
  const { server } = await renderReports({ ticketCount: 0, overall: { loadCount: 0 } });

  fireEvent.press(await screen.findByText('Show the whole project'));

  await waitFor(() => expect(server.requests.at(-1)?.query.get('startDate')).toBe('2020-01-01'));
});

test('a fleet’s own trucks show the chosen measure', async () => {
  const dates = { startDate: '2026-09-01', endDate: '2026-09-07' };
  const params = { projectId: PROJECT.id, fleetCompanyId: 'fleet-1', ...dates };
  await renderScreen(TruckReportScreen, { server: createServer(), params });

  fireEvent.press(await screen.findByLabelText('Compare by: Loads'));
  fireEvent.press(screen.getByText('Wait time'));

  expect(screen.queryByText('Truck 330')).toBeNull();
  expect(screen.getByRole('button', { name: /Truck 207/ })).toHaveTextContent(/15 min$/);
});
