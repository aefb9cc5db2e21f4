import Constants from 'expo-constants';

import type { Coordinates } from '@/domain/coordinates';
import { createDeviceServices } from '@/services/deviceServices';
import type { LocationService } from '@/services/location/types';

import type { DevPlatform } from './devPlatform';
import { API_PORT } from './ports';

/** On a phone: the real adapters, against the dev server on the machine that serves the bundle. */
export function createDevPlatform(): DevPlatform {
  const [host = 'localhost'] = Constants.expoConfig?.hostUri?.split(':') ?? [];
  const services = createDeviceServices(`http://${host}:${API_PORT}`);
  // Once the controls move the truck, this replaces the coordinates of the phone's own fixes.
  let position: Coordinates | null = null;

  const location: LocationService = {
    ...services.location,
    getCurrentPosition: async () => position ?? services.location.getCurrentPosition(),
    setFixHandler: (handleFixes) =>
      services.location.setFixHandler((fixes) =>
        handleFixes(fixes.map((fix) => ({ ...fix, ...position }))),
      ),
  };

  return {
    services: { ...services, location },
    truck: { getPosition: () => position, setPosition: (value) => void (position = value) },
  };
}
