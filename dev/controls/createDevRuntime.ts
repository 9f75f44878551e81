import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { Services } from '@/services/types';

import { createFakeClock } from '../fakes/fakeClock';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeNetwork } from '../fakes/fakeNetwork';
import type { DevSettings } from './devSettings';

export interface DevRuntime {
  services: Services;
  applySettings(settings: DevSettings): void;
}

/** Puts the clock, location and network of `baseServices` under the dev controls. */
export function createDevRuntime(baseServices: Services, firestore: Firestore): DevRuntime {
  const clock = createFakeClock();
  const location = createFakeLocation(baseServices.location);
  const network = createFakeNetwork();
  let isDeviceOnline = true;
  let isForcedOffline = false;
  const updateNetwork = () => network.setOnline(isDeviceOnline && !isForcedOffline);

  baseServices.network.subscribe((isOnline) => {
    isDeviceOnline = isOnline;
    updateNetwork();
  });

  return {
    services: { ...baseServices, clock, location, network },
    applySettings({ clockOffsetMs, isOffline, locationMode }) {
      clock.setNow(new Date(Date.now() + clockOffsetMs));
      location.mode = locationMode;
      if (isOffline === isForcedOffline) return;
      isForcedOffline = isOffline;
      void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
      updateNetwork();
    },
  };
}
