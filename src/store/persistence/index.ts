export { retryWrite, selectHasWriteError } from './persistenceSlice';
