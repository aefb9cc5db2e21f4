import {
  createInvoiceLine,
  createInvoicePreview,
  createVolumeTicket,
} from '../../../test/factories/invoices';
import {
  createDeductionSchema,
  createTonsSchema,
  getConfirmation,
  getDistinctRates,
  groupByMaterial,
} from '../invoices';

test('a confirmation names the tickets and not the deductions', () => {
  const deduction = createInvoiceLine(2, { ticketId: null, amountCents: -2000 });

  expect(
    getConfirmation(createInvoicePreview({ lines: [createInvoiceLine(1), deduction] })),
  ).toEqual({
    expectedTotalCents: 10_000,
    expectedTicketIds: ['ticket-1'],
  });
});

test('each rate is listed once', () => {
  const lines = [12_000, 12_000, 13_000].map((unitCents) => createInvoiceLine(1, { unitCents }));

  expect(getDistinctRates(lines).map(({ amountCents }) => amountCents)).toEqual([12_000, 13_000]);
});

test('a factor spares the tickets that already have tons', () => {
  const unconverted = createVolumeTicket(2, { material: 'fill dirt' });

  expect(groupByMaterial([createVolumeTicket(1, { billableTons: '20.00' }), unconverted])).toEqual([
    { material: 'Fill dirt', tickets: [unconverted], isConverted: false },
  ]);
});

test('a factor can be corrected once every ticket has tons', () => {
  const tickets = [createVolumeTicket(1, { billableTons: '20.00' })];

  expect(groupByMaterial(tickets)).toEqual([{ material: 'Fill dirt', tickets, isConverted: true }]);
});

test.each([
  ['19,6', 1960],
  [' 42 ', 4200],
])('"%s" tons of 14 cubic yards are %i hundredths', (tons, expected) => {
  expect(createTonsSchema(14).parse({ tons })).toEqual({ tons: expected });
});

test.each([
  ['', 'invoices.tons.invalid'],
  ['0', 'invoices.tons.invalid'],
  ['heavy', 'invoices.tons.invalid'],
  ['42.01', 'invoices.tons.tooHeavy'],
])('"%s" tons of 14 cubic yards are refused', (tons, expected) => {
  expect(createTonsSchema(14).safeParse({ tons }).error?.issues[0]?.message).toBe(expected);
});

test.each([
  ['40', undefined],
  ['41', 'invoices.hours.tooManyMinutes'],
  ['', 'invoices.hours.invalidMinutes'],
  ['1.5', 'invoices.hours.invalidMinutes'],
  ['ten', 'invoices.hours.invalidMinutes'],
])('deducting "%s" of 40 unbilled minutes gives the error %s', (minutes, expected) => {
  const result = createDeductionSchema(40).safeParse({ minutes, reason: 'Lunch' });

  expect(result.error?.issues[0]?.message).toBe(expected);
});
