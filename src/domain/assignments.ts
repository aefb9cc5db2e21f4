import type { Schemas } from '@/services/api/client';

export type Assignment = Schemas['AssignmentOut'];
export type Candidates = Schemas['CandidatesOut'];
export type CandidateTruck = Schemas['CandidateTruckOut'];
export type Booking = Schemas['BookingOut'];

/** A chosen truck, and its driver once there is one. */
export interface DraftPairing {
  truckId: string;
  driverId: string | null;
}

export type AssignmentPhase = 'assigned' | 'active' | 'finished' | 'replaced' | 'cancelled';

export function getAssignmentPhase({ state, endReason }: Assignment): AssignmentPhase {
  if (state !== 'ended') return state;
  return endReason === 'replaced' || endReason === 'cancelled' ? endReason : 'finished';
}

/** Whether the assignment no longer counts toward its request. */
export function isWithdrawn(assignment: Assignment): boolean {
  return ['replaced', 'cancelled'].includes(getAssignmentPhase(assignment));
}

/**
 * Returns the trucks that are not on the request yet: those of the requested type first, and among
 * them those without another booking.
 */
export function listAssignableTrucks(
  { trucks, bookings }: Candidates,
  request: { id: string; truckType: CandidateTruck['type'] },
): CandidateTruck[] {
  const isBooked = (truck: CandidateTruck) => bookings.some(({ truckId }) => truckId === truck.id);
  const getRank = (truck: CandidateTruck) =>
    (truck.type === request.truckType ? 0 : 2) + (isBooked(truck) ? 1 : 0);
  const assignedIds = bookings
    .filter(({ requestId }) => requestId === request.id)
    .map(({ truckId }) => truckId);

  return trucks
    .filter(({ id }) => !assignedIds.includes(id))
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Removes `truck`, or adds it with its last driver unless another chosen truck has that driver. */
export function toggleTruck(pairings: DraftPairing[], truck: CandidateTruck): DraftPairing[] {
  const others = pairings.filter(({ truckId }) => truckId !== truck.id);
  if (others.length < pairings.length) return others;
  const isDriverTaken = others.some(({ driverId }) => driverId === truck.lastDriverId);
  return [...others, { truckId: truck.id, driverId: isDriverTaken ? null : truck.lastDriverId }];
}

export function hasDriver(pairing: DraftPairing): pairing is DraftPairing & { driverId: string } {
  return pairing.driverId !== null;
}
