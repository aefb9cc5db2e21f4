import { createTicket } from '../../../test/factories/tickets';
import {
  buildCorrection,
  buildOfficeEntry,
  getCorrectionDefaults,
  ticketFormSchema,
} from '../ticketForm';

const ticket = createTicket();
const originalValues = getCorrectionDefaults(ticket);

function correct(typedValues: object) {
  const values = ticketFormSchema.parse({
    ...originalValues,
    reason: 'Scale slip',
    ...typedValues,
  });
  return buildCorrection(values, originalValues, ticket.timeZone);
}

test('a correction holds only the changed field and the reason', () => {
  expect(correct({ quantity: '18,5' })).toEqual({ quantity: '18.50', reason: 'Scale slip' });
});

test('a corrected time is read in project time', () => {
  const times = { ...originalValues.times, dumpedAt: { date: '2026-09-07', time: '09:30' } };
  expect(correct({ times })).toEqual({
    dumpedAt: '2026-09-07T14:30:00.000Z',
    reason: 'Scale slip',
  });
});

test.each(['0', '', 'many'])('the quantity %j is refused', (quantity) => {
  expect(() => correct({ quantity })).toThrow('tickets.form.invalidQuantity');
});

const unsetTime = { date: '2026-09-07', time: '' };

test('an office entry omits the arrival times that were left empty', () => {
  const times = { ...originalValues.times, arrivedLoadAt: unsetTime, arrivedDumpAt: unsetTime };
  const values = ticketFormSchema.parse({ ...originalValues, times, reason: 'Flat battery' });
  const fields = Object.keys(buildOfficeEntry(values, ticket.timeZone));
  expect(fields.filter((field) => field.endsWith('At'))).toEqual(['loadedAt', 'dumpedAt']);
});

test('an empty load time is refused', () => {
  const times = { ...originalValues.times, loadedAt: unsetTime };
  expect(() => correct({ times })).toThrow('common.field.required');
});
