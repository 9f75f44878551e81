export { retryWrite, selectHasWriteError } from './persistenceSlice';
export { NewerFormatError } from './storedFormat';
