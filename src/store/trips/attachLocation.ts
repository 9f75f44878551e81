import type { Crossing } from '@/domain/records/crossing';
import type { LocationFix, LocationProvider } from '@/services/location';
import { withTimeout } from '@/services/withTimeout';

import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../types';
import { selectCurrentCrossings } from './recordCrossing';

const FIX_TIMEOUT_MS = 15_000;

/** The permission prompt has no timeout, and a later fix would not show where the tap happened. */
const MAX_FIX_DELAY_MS = 60_000;

/** Resolves to null if location is denied, switched off or slower than `FIX_TIMEOUT_MS`. */
async function readLocation(location: LocationProvider): Promise<LocationFix | null> {
  try {
    if (!(await location.requestPermission())) return null;
    return await withTimeout(location.getCurrentFix(), FIX_TIMEOUT_MS);
  } catch {
    return null;
  }
}

/** Reads one fix and adds it to `crossings`, unless they were undone or deleted meanwhile. */
export function attachLocation(
  crossings: Crossing[],
): AppThunk<Promise<'ATTACHED' | 'UNAVAILABLE' | 'CANCELLED'>> {
  return async (dispatch, getState, { services }) => {
    const fix = await readLocation(services.location);
    const currentCrossings = selectCurrentCrossings(getState(), crossings);
    if (currentCrossings.length === 0) return 'CANCELLED';
    const nowMs = services.clock.now().getTime();
    const isLate = crossings.some(({ tappedAt }) => nowMs - tappedAt > MAX_FIX_DELAY_MS);
    if (!fix || isLate) return 'UNAVAILABLE';

    const locatedCrossings = currentCrossings.map((crossing): Crossing => ({
      ...crossing,
      ...fix,
      locationSource: 'GPS',
    }));
    await dispatch(saveRecords({ upsert: { crossings: locatedCrossings } }));
    return 'ATTACHED';
  };
}
