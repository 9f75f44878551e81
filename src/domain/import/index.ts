export { formatTripsCsv } from './exportTrips';
export { decodeText, MAX_BYTE_COUNT, MAX_MEGABYTES, MAX_ROW_COUNT } from './inputLimits';
export { parseTravelHistory, type TravelHistory } from './parseTravelHistory';
export { reviewImport, toTripDates, type ReviewContext, type ReviewedRow } from './reviewImport';
export {
  applyRowForm,
  checkRowForm,
  createTripFromRow,
  replaceUnknownDestination,
  replaceUnknownReason,
  toRowFormValues,
  type RowDefaults,
} from './rowChanges';
export type { DateOrder, DateOrderQuestion, FileProblem, ImportRow } from './types';
