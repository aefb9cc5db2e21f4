import { findOpenTicket } from '@/domain/workQueries';

import { createDriverTicket, QUARRY } from '../../../test/factories/driver';
import { FakeDriverApi } from '../../../test/fakes/driverApi';
import { MemoryStorage } from '../../../test/fakes/storage';
import type { DriverPhone } from '../../../test/support/driverPhone';
import { startFakeShift } from '../../../test/support/fakeDriverShift';

/** Calls `onFault` in place of one write, before or after that write takes effect. */
class FaultyStorage extends MemoryStorage {
  writesUntilFault = Infinity;
  isFaultAfterWrite = false;
  onFault = (): void => {
    throw new Error('Disk full');
  };

  setItem = (key: string, value: string) => this.write(() => this.values.set(key, value));
  removeItem = (key: string) => this.write(() => this.values.delete(key));

  private async write(apply: () => void) {
    const isFaulty = this.writesUntilFault-- === 0;
    if (!isFaulty || this.isFaultAfterWrite) apply();
    if (isFaulty) this.onFault();
  }
}

/** Does what a driver would: repeats whichever step the screen does not show as done. */
async function finishTicket(phone: DriverPhone, ticketId: string) {
  const ticket = phone.state.work.tickets.find(({ id }) => id === ticketId);
  if (!ticket) {
    if (!phone.state.draft?.photoName) await phone.engine.addPhoto(phone.createDraft({ ticketId }));
    await phone.engine.submitLoad(phone.state.draft!);
    await phone.engine.refresh();
  }
  await phone.engine.completeDump();
  await phone.engine.refresh();
}

// One ticket with a photo takes 13 writes.
const FAULTS = ['crash', 'failure'].flatMap((fault) =>
  ['before', 'after'].flatMap((timing) =>
    Array.from({ length: 13 }, (_, writeIndex) => ({ fault, timing, writeIndex })),
  ),
);

test.each(FAULTS)(
  'a $fault $timing write $writeIndex loses and doubles nothing',
  async ({ fault, timing, writeIndex }) => {
    const storage = new FaultyStorage();
    const { phone, server } = await startFakeShift({ storage });
    storage.writesUntilFault = writeIndex;
    storage.isFaultAfterWrite = timing === 'after';
    const crash = new Promise<void>((resolve) => {
      if (fault === 'crash') storage.onFault = () => resolve(phone.kill());
    });

    await Promise.race([finishTicket(phone, 'ticket-1').catch(() => {}), crash]);
    expect(storage.writesUntilFault).toBeLessThan(0);
    if (fault === 'crash') await phone.restart();
    await finishTicket(phone, 'ticket-1');
    await phone.restart();
    await phone.engine.refresh();

    expect(server.work.tickets).toMatchObject([{ id: 'ticket-1', state: 'submitted' }]);
    expect(server.getPostedRoutes()).toContain('POST /tickets/ticket-1/photo');
    expect(phone.state.draft).toBeNull();
    expect(phone.state.operations).toEqual([]);
  },
);

test('a load that could not be stored is reported, and is not shown as saved', async () => {
  const storage = new FaultyStorage();
  const { phone } = await startFakeShift({ storage });
  storage.writesUntilFault = 0;

  await expect(phone.engine.submitLoad(phone.createDraft())).rejects.toThrow('Disk full');

  expect(phone.state.work.tickets).toEqual([]);
});

test('a load that is entered again after a write of unknown outcome arrives once', async () => {
  const storage = new FaultyStorage();
  const { phone, server } = await startFakeShift({ storage });
  storage.writesUntilFault = 0;
  storage.isFaultAfterWrite = true;
  await expect(phone.engine.submitLoad(phone.createDraft())).rejects.toThrow('Disk full');

  const ticket = await phone.haulLoad();
  await phone.restart();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([ticket]);
});

test('a photo that finishes after the submission leaves no draft for the next load', async () => {
  const { phone } = await startFakeShift();
  const draft = phone.createDraft();
  phone.photos.capturePhoto = async () => {
    await phone.engine.submitLoad(draft);
    return { outcome: 'captured', photoName: 'late.jpg' };
  };

  await phone.engine.addPhoto(draft);

  expect(phone.state.draft).toBeNull();
});

test('a cold start offline restores the shift, the open ticket and its status', async () => {
  const { phone } = await startFakeShift();
  phone.isOffline = true;
  const draft = phone.createDraft();
  await phone.engine.submitLoad(draft);

  await phone.restart();

  expect(findOpenTicket(phone.state.work)?.id).toBe(draft.ticketId);
  expect(phone.state.work.shift?.status.status).toBe('loaded');
});

test('the arrival time survives a flat battery', async () => {
  const { phone, server } = await startFakeShift();
  const arrivedLoadAt = await phone.driveTo(QUARRY);

  await phone.restart();
  await phone.driveTo(QUARRY);
  await phone.engine.submitLoad(phone.createDraft());
  await phone.engine.refresh();

  expect(server.getBodies('POST /tickets')).toMatchObject([{ arrivedLoadAt }]);
});

test('a ticket that was opened on another phone can be dumped on this one', async () => {
  const openTicket = createDriverTicket({ state: 'open', dumpedAt: null });
  const { phone, server } = await startFakeShift({}, new FakeDriverApi({ tickets: [openTicket] }));

  await phone.engine.completeDump();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([{ id: openTicket.id, state: 'submitted' }]);
});

test('a process that dies with the camera open comes back with the same draft and the photo', async () => {
  const { phone } = await startFakeShift();
  const draft = phone.createDraft({ material: 'Gravel', quantityText: '18.5' });
  await new Promise<void>((onCameraOpen) => {
    phone.photos.capturePhoto = () => new Promise(() => onCameraOpen());
    void phone.engine.addPhoto(draft);
  });
  phone.photos.pendingPhotoName = 'recovered.jpg';

  await phone.restart();

  expect(phone.state.draft).toEqual({ ...draft, photoName: 'recovered.jpg' });
});

test('a failed read at launch erases nothing and is tried again', async () => {
  const storage = new MemoryStorage();
  const { phone, server } = await startFakeShift({ storage });
  phone.isOffline = true;
  const ticket = await phone.haulLoad();
  const getAllKeys = jest.spyOn(storage, 'getAllKeys').mockRejectedValue(new Error('Locked'));
  await expect(phone.restart()).rejects.toThrow('Locked');

  getAllKeys.mockRestore();
  await phone.reconnect();

  expect(server.work.tickets).toMatchObject([ticket]);
});

test.each([
  ['damaged', '{"version":1,"da'],
  ['newer', '{"version":2,"data":{"kind":"unknown"}}'],
])('a %s record is left in place and blocks nothing', async (_, text) => {
  const { phone, server } = await startFakeShift();
  await phone.storage.setItem('driver.driver-1.queue.other', text);
  await phone.restart();

  const ticket = await phone.haulLoad();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([ticket]);
  expect(await phone.storage.getItem('driver.driver-1.queue.other')).toBe(text);
});

test('a load in stored format 1 is sent', async () => {
  const { phone, server } = await startFakeShift();
  await phone.storage.setItem(
    'driver.driver-1.queue.t1-load',
    `{"version":1,"data":{"kind":"load","id":"t1-load","ticketId":"t1","sequence":1,
      "assignmentId":"assignment-1","timeZone":"America/Chicago","at":"2026-09-07T14:10:00.000Z",
      "photoName":null,
      "body":{"material":"Sand","quantity":"17.00","unit":"t","arrivedLoadAt":"2026-09-07T14:00:00.000Z"},
      "labels":{"projectId":"project-1","workDate":"2026-09-07","loadSiteName":"A","dumpSiteName":"B"}}}`,
  );

  await phone.restart();
  await phone.engine.refresh();

  expect(server.work.tickets).toMatchObject([
    { id: 't1', material: 'Sand', loadedAt: '2026-09-07T14:10:00.000Z' },
  ]);
});
