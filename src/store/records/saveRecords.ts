import type { RecordChanges } from '@/domain/records/collections';

import type { AppThunk } from '../types';
import { recordsSaved } from './actions';

/**
 * Applies `changes` to the state synchronously, then resolves to whether they were written to the
 * phone. After a failure they stay in memory, and the next write includes them. An upsert of a
 * deleted id is ignored. With `isLowPriority`, each version is only 1 ms later than the one that it
 * edits, so a concurrent edit on another phone wins the conflict.
 */
export function saveRecords(
  changes: RecordChanges,
  { isLowPriority = false } = {},
): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services, writeState }) => {
    const savedAt = isLowPriority ? 0 : services.clock.now().getTime();
    dispatch(recordsSaved({ changes, savedAt }));
    return writeState();
  };
}
