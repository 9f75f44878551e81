import { createSelector } from '@reduxjs/toolkit';

import { createLiveRecordsSelector } from '../records/selectors';

/** Oldest first. A session that was closed before its first answer is excluded. */
export const selectSessions = createSelector([createLiveRecordsSelector('sessions')], (sessions) =>
  sessions
    .filter(({ chosenIndexes }) => chosenIndexes.length > 0)
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt)),
);

/** Oldest first. */
export const selectFinishedSessions = createSelector([selectSessions], (sessions) =>
  sessions.filter(({ finishedAt }) => finishedAt !== null),
);

/** Oldest first. There are several only if offline phones each started one. */
export const selectUnfinishedSessions = createSelector([selectSessions], (sessions) =>
  sessions.filter(({ finishedAt }) => finishedAt === null),
);
