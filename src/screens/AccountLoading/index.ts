export { FirstPullScreen } from './FirstPullScreen';
export { ReadErrorScreen, type ReadFailure } from './ReadErrorScreen';
