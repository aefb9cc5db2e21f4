import { randomUUID } from 'node:crypto';

import type { Coordinates } from '@/domain/coordinates';
import type { TicketDraft } from '@/domain/ticketOperations';
import type { Fetch } from '@/services/api/client';
import type { PhotoService } from '@/services/photos/types';
import type { Services } from '@/services/services';
import type { KeyValueStorage } from '@/services/storage/types';
import { createSession, type Session, type User } from '@/store/session';
import { createDriverEngine, type DriverEngine } from '@/sync/driverEngine';
import type { EngineOptions } from '@/sync/types';

import { createFix } from '../factories/driver';
import { FakeConnectivity } from '../fakes/connectivity';
import { FakeLocation } from '../fakes/location';
import { FakePhotos } from '../fakes/photos';
import { FakeSocket } from '../fakes/socket';
import { MemoryStorage } from '../fakes/storage';

const FIX_INTERVAL_MS = 5000;

interface PhoneOptions extends Partial<EngineOptions> {
  apiUrl?: string;
  fetch: Fetch;
  storage?: KeyValueStorage;
  secretStorage?: KeyValueStorage;
  /** The first reading of the phone's clock, which then moves only when a test moves it. */
  now?: number;
}

/** A driver's phone under plain Node: the app's real session and engine on fake devices. */
export class DriverPhone {
  readonly storage: KeyValueStorage;
  readonly secretStorage: KeyValueStorage;
  readonly location = new FakeLocation();
  readonly photos = new FakePhotos();
  readonly deliveredNotifications: unknown[] = [];
  connectivity!: FakeConnectivity;
  realtime!: FakeSocket;
  session!: Session;
  engine!: DriverEngine;
  now: number;
  isOffline = false;
  private process = { isAlive: false };

  constructor(private readonly options: PhoneOptions) {
    this.storage = options.storage ?? new MemoryStorage();
    this.secretStorage = options.secretStorage ?? new MemoryStorage();
    this.now = options.now ?? Date.now();
    this.launch();
  }

  get state() {
    return this.engine.store.getState();
  }

  /** Starts a process without restoring the session, as the system does for the location task. */
  launch() {
    const process = (this.process = { isAlive: true });
    // A killed process runs no further I/O, and never learns the outcome of its last call.
    const whileAlive = async <Result>(call: () => Promise<Result>) => {
      const never = new Promise<never>(() => {});
      if (!process.isAlive) return never;
      return call().finally(() => (process.isAlive ? undefined : never));
    };
    const fetch: Fetch = (request, init) =>
      whileAlive(() =>
        this.isOffline
          ? Promise.reject(new TypeError('Offline'))
          : this.options.fetch(request, init),
      );
    const bindStorage = (target: KeyValueStorage): KeyValueStorage => ({
      getItem: (key) => whileAlive(() => target.getItem(key)),
      setItem: (key, value) => whileAlive(() => target.setItem(key, value)),
      removeItem: (key) => whileAlive(() => target.removeItem(key)),
      getAllKeys: () => whileAlive(() => target.getAllKeys()),
    });
    const storage = bindStorage(this.storage);
    const secretStorage = bindStorage(this.secretStorage);
    const photos: PhotoService = {
      getPhotoUri: this.photos.getPhotoUri,
      capturePhoto: () => whileAlive(this.photos.capturePhoto),
      recoverPhoto: () => whileAlive(this.photos.recoverPhoto),
      readPhoto: (name) => whileAlive(() => this.photos.readPhoto(name)),
      deletePhoto: (name) => whileAlive(() => this.photos.deletePhoto(name)),
      postForm: (url, form, init) => whileAlive(() => this.photos.postForm(url, form, init)),
    };
    this.connectivity = new FakeConnectivity();
    this.realtime = new FakeSocket();
    this.photos.fetch = (request) => fetch(request, { signal: request.signal });

    const { connectivity, realtime, location } = this;
    const services: Partial<Services> = {
      ...{ fetch, storage, secretStorage, connectivity, realtime, location, photos },
      apiUrl: this.options.apiUrl ?? 'https://api.example.com',
      createId: () => randomUUID(),
    };
    const inbox = {
      deliverNotifications: async (items: unknown[]) =>
        void this.deliveredNotifications.push(...items),
    };
    this.session = createSession(services as Services);
    this.engine = createDriverEngine(services as Services, this.session, inbox, {
      getNow: () => this.now,
      ...this.options,
    });
  }

  kill() {
    this.process.isAlive = false;
    this.engine.stop();
  }

  /** Kills the process and opens the app again. */
  async restart() {
    this.kill();
    this.launch();
    await this.session.restoreSession();
    await this.engine.waitUntilLoaded();
  }

  async signIn(token: string, user: User) {
    await this.session.startSession(token, user);
    await this.engine.refresh();
  }

  /** Delivers a fix at `position` every 5 s for `durationS`, moving the clock along. */
  async stayAt(position: Coordinates, durationS: number) {
    for (let elapsedMs = 0; elapsedMs < durationS * 1000; elapsedMs += FIX_INTERVAL_MS) {
      this.now += FIX_INTERVAL_MS;
      await this.location.deliverFixes(createFix(position, this.now));
    }
  }

  /** Arrives at `position` after three minutes without fixes, and stays for `durationS`. */
  async driveTo(position: Coordinates, durationS = 15) {
    this.now += 180_000 - FIX_INTERVAL_MS;
    const arrivedAt = new Date(this.now + FIX_INTERVAL_MS).toISOString();
    await this.stayAt(position, durationS);
    return arrivedAt;
  }

  createDraft(overrides: Partial<TicketDraft> = {}): TicketDraft {
    return {
      ticketId: randomUUID(),
      assignmentId: this.state.work.shift?.assignmentId ?? '',
      material: 'Gravel',
      quantityText: '18.5',
      unit: 't',
      scaleTicketNumber: '',
      photoName: null,
      ...overrides,
    };
  }

  /** Files a load and, 20 minutes later, its dump. */
  async haulLoad(overrides: Partial<TicketDraft> = {}) {
    const draft = this.createDraft(overrides);
    const loadedAt = new Date((this.now += 600_000)).toISOString();
    await this.engine.submitLoad(draft);
    const dumpedAt = new Date((this.now += 1_200_000)).toISOString();
    await this.engine.completeDump();
    return { id: draft.ticketId, loadedAt, dumpedAt };
  }

  /** Ends an offline period, and resolves when the attempt to send the queue has ended. */
  async reconnect() {
    this.isOffline = false;
    await this.engine.refresh();
  }
}
