import { randomUUID } from 'node:crypto';

import type { Services } from '@/services/services';

import { FakeApi } from './api';
import { FakeConnectivity } from './connectivity';
import { FakeMap } from './FakeMap';
import { createFakeLocation } from './location';
import { createFakePhotos } from './photos';
import { createFakePush } from './push';
import { FakeSocket } from './socket';
import { MemoryStorage } from './storage';

export function createFakeServices(server = new FakeApi()) {
  return {
    apiUrl: 'https://api.example.com',
    fetch: server.fetch,
    realtime: new FakeSocket(),
    connectivity: new FakeConnectivity(),
    storage: new MemoryStorage(),
    secretStorage: new MemoryStorage(),
    location: createFakeLocation(),
    photos: createFakePhotos(),
    push: createFakePush(),
    sharing: { shareFile: jest.fn(async () => {}), shareText: jest.fn(async () => {}) },
    haptics: { playTap: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() },
    createId: () => randomUUID(),
    Map: FakeMap,
    TimePicker: () => null,
  } satisfies Services;
}
