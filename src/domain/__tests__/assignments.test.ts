import {
  createBooking,
  createCandidateTruck,
  createTruckRequest,
} from '../../../test/factories/dispatch';
import { listAssignableTrucks, toggleTruck, type Booking } from '../assignments';

function listNumbers(bookings: Booking[]) {
  const trucks = [
    createCandidateTruck('1', { type: 'tandem' }),
    createCandidateTruck('2'),
    createCandidateTruck('3'),
  ];
  return listAssignableTrucks({ trucks, bookings, drivers: [] }, createTruckRequest()).map(
    ({ number }) => number,
  );
}

test('free trucks of the requested type come first', () => {
  expect(listNumbers([createBooking({ truckId: 'truck-2' })])).toEqual(['3', '2', '1']);
});

test('a truck that is on the request is not offered again', () => {
  const booking = createBooking({ truckId: 'truck-2', requestId: 'request-1' });
  expect(listNumbers([booking])).toEqual(['3', '1']);
});

test('a last driver is prefilled for only one of their trucks', () => {
  const trucks = ['1', '2'].map((number) => createCandidateTruck(number, { lastDriverId: 'ana' }));
  expect(trucks.reduce(toggleTruck, [])).toEqual([
    { truckId: 'truck-1', driverId: 'ana' },
    { truckId: 'truck-2', driverId: null },
  ]);
});

test('toggling a chosen truck removes it', () => {
  const truck = createCandidateTruck('1');
  expect(toggleTruck(toggleTruck([], truck), truck)).toEqual([]);
});
