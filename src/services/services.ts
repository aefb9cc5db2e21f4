import type { ComponentType } from 'react';

import type { Fetch } from './api/client';
import type { Connectivity } from './connectivity/types';
import type { Sharing } from './files/types';
import type { Haptics } from './haptics/types';
import type { LocationService } from './location/types';
import type { MapProps } from './map/types';
import type { PhotoService } from './photos/types';
import type { PushService } from './push/types';
import type { Realtime } from './realtime/types';
import type { KeyValueStorage, SecretStorage } from './storage/types';
import type { TimePickerProps } from './timePicker/types';

/** Everything outside the app. An entry point chooses the implementations. */
export interface Services {
  apiUrl: string;
  fetch: Fetch;
  realtime: Realtime;
  connectivity: Connectivity;
  storage: KeyValueStorage;
  secretStorage: SecretStorage;
  location: LocationService;
  photos: PhotoService;
  push: PushService;
  sharing: Sharing;
  haptics: Haptics;
  createId: () => string;
  Map: ComponentType<MapProps>;
  TimePicker: ComponentType<TimePickerProps>;
}
