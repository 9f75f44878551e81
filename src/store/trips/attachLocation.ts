import type { Crossing } from '@/domain/records/crossing';
import type { LocationFix, LocationProvider } from '@/services/location';

import { saveRecords } from '../records/saveRecords';
import type { AppThunk } from '../types';
import { selectCurrentCrossings } from './recordCrossing';

const FIX_TIMEOUT_MS = 15_000;

/** Resolves to null if location is denied, switched off or slower than `FIX_TIMEOUT_MS`. */
async function readLocation(location: LocationProvider): Promise<LocationFix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await location.requestPermission())) return null;
    const timeout = new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    });
    return await Promise.race([location.getCurrentFix(), timeout]);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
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
    if (!fix) return 'UNAVAILABLE';

    const locatedCrossings = currentCrossings.map((crossing): Crossing => ({
      ...crossing,
      ...fix,
      locationSource: 'GPS',
    }));
    await dispatch(saveRecords({ upsert: { crossings: locatedCrossings } }));
    return 'ATTACHED';
  };
}
