import { createSelector } from '@reduxjs/toolkit';

import { findTripCrossings } from '@/domain/trips/tripChanges';
import { groupTripsByMonth } from '@/domain/trips/tripMonths';
import { selectCrossings } from '@/store/records/selectors';
import { selectSortedTrips } from '@/store/trips/selectors';

/** Only the newest trip lists its crossings. Those of older trips are in the trip's editor. */
export const selectTripSections = createSelector(
  [selectSortedTrips, selectCrossings],
  (sortedTrips, crossings) =>
    groupTripsByMonth(sortedTrips).map(({ firstDate, trips }, monthIndex) => {
      const newestTrip = monthIndex === 0 ? trips[0] : undefined;
      const rows = newestTrip
        ? [newestTrip, ...findTripCrossings(newestTrip, crossings), ...trips.slice(1)]
        : trips;
      return { key: firstDate, trips, rows };
    }),
);
