export { FirstPullScreen } from './FirstPullScreen';
export { ReadErrorScreen } from './ReadErrorScreen';
