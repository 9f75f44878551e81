import type { LocationFix, LocationProvider } from '@/services/location';

/** `off` rejects the request, `never` leaves it pending, and `late` resolves it after a delay. */
export const LOCATION_MODES = ['granted', 'denied', 'off', 'never', 'late'] as const;
export type LocationMode = (typeof LOCATION_MODES)[number];

export const LATE_FIX_DELAY_MS = 5_000;

/** The Peace Bridge, between Fort Erie and Buffalo. */
export const FAKE_FIX: LocationFix = { latitude: 42.90694, longitude: -78.90556, accuracyM: 8 };

export interface FakeLocation extends LocationProvider {
  mode: LocationMode;
  /** The delay of a fix in `late` mode. */
  lateFixDelayMs: number;
}

/** In the modes that produce a fix, `source` supplies the permission and the coordinates. */
export function createFakeLocation(
  source: LocationProvider = {
    requestPermission: () => Promise.resolve(true),
    getCurrentFix: () => Promise.resolve(FAKE_FIX),
  },
): FakeLocation {
  const location: FakeLocation = {
    mode: 'granted',
    lateFixDelayMs: LATE_FIX_DELAY_MS,
    requestPermission: async () => location.mode !== 'denied' && source.requestPermission(),
    async getCurrentFix() {
      switch (location.mode) {
        case 'granted':
          return source.getCurrentFix();
        case 'late':
          await new Promise((resolve) => setTimeout(resolve, location.lateFixDelayMs));
          return source.getCurrentFix();
        case 'never':
          return new Promise<never>(() => {});
        case 'denied':
        case 'off':
          throw new Error(`No location fix is available in mode "${location.mode}".`);
      }
    },
  };
  return location;
}
