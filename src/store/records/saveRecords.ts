import type { RecordChanges } from '@/domain/records/collections';

import type { AppThunk } from '../types';
import { recordsSaved } from './actions';

/**
 * Applies `changes` to the state synchronously, then resolves to whether they were written to the
 * phone. After a failure they stay in memory, and the next write includes them. An upsert of a
 * deleted id is ignored.
 */
export function saveRecords(changes: RecordChanges): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services, writeState }) => {
    dispatch(recordsSaved({ changes, savedAt: services.clock.now().getTime() }));
    return writeState();
  };
}
