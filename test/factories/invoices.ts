import type { InvoiceDetail, InvoiceLine, InvoicePreview, VolumeTicket } from '@/domain/invoices';

export const INVOICE_SCOPE = {
  projectId: 'project-1',
  fleetCompanyId: 'fleet-1',
  periodStart: '2026-09-01',
  periodEnd: '2026-09-07',
};

export function createInvoiceLine(
  number: number,
  overrides: Partial<InvoiceLine> = {},
): InvoiceLine {
  return {
    ticketId: `ticket-${number}`,
    ticketNumber: number,
    truckNumber: '214',
    workDate: '2026-09-07',
    description: 'Crushed stone',
    quantity: '18.20',
    unit: 't',
    basis: 'per_load',
    qty: '1.00',
    seconds: null,
    unitCents: 12_000,
    amountCents: 12_000,
    ...overrides,
  };
}

function createHeader(lines = [1, 2, 3].map((number) => createInvoiceLine(number))) {
  return {
    ...INVOICE_SCOPE,
    projectName: 'Route 9 Widening',
    jobNumber: '2417',
    timeZone: 'America/Chicago',
    currency: 'USD',
    contractorName: 'Example Civil',
    fleetName: 'Example Hauling',
    totalCents: lines.reduce((sum, { amountCents }) => sum + amountCents, 0),
    ticketCount: lines.length,
    lines,
  };
}

export function createInvoicePreview(overrides: Partial<InvoicePreview> = {}): InvoicePreview {
  return {
    ...createHeader(overrides.lines),
    draftId: null,
    fleetLinkId: 'link-1',
    exclusions: [],
    earlierUnbilled: null,
    volumeTickets: [],
    hourlyDays: [],
    ...overrides,
  };
}

export function createInvoice(overrides: Partial<InvoiceDetail> = {}): InvoiceDetail {
  return {
    ...createHeader(overrides.lines),
    id: 'invoice-1',
    number: 'INV-0001',
    state: 'issued',
    issuedAt: '2026-09-08T15:00:00Z',
    paidAt: null,
    voidedAt: null,
    voidReason: null,
    ...overrides,
  };
}

export function createVolumeTicket(
  number: number,
  overrides: Partial<VolumeTicket> = {},
): VolumeTicket {
  return {
    id: `ticket-${number}`,
    number,
    truckNumber: '214',
    workDate: '2026-09-07',
    material: 'Fill dirt',
    quantity: '14.00',
    billableTons: null,
    ...overrides,
  };
}
