export { requestSync, selectIsOnline } from './connectionSlice';
export { selectFirstPullStatus, selectSyncStatus } from './selectors';
