import { createSelector } from '@reduxjs/toolkit';

import { createLiveRecordsSelector } from '../records/selectors';

/** Newest first. */
export const selectDocuments = createSelector(
  [createLiveRecordsSelector('documents')],
  (documents) =>
    [...documents].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
);

/** Newest first. */
export const selectReports = createSelector([createLiveRecordsSelector('reports')], (reports) =>
  [...reports].sort(
    (first, second) => Date.parse(second.generatedAt) - Date.parse(first.generatedAt),
  ),
);
