export { DeleteAccountScreen } from './DeleteAccountScreen';
export { PendingDeletionGate } from './PendingDeletionGate';
