import { createSelector } from '@reduxjs/toolkit';

import { findTripCrossings } from '@/domain/trips/tripChanges';
import { groupTripsByMonth } from '@/domain/trips/tripMonths';
import { selectCrossings } from '@/store/records/selectors';
import { selectSortedTrips } from '@/store/trips/selectors';

/** Only the newest trip lists its crossings. Those of older trips are in the trip's editor. */
export const selectTripSections = createSelector(
  [selectSortedTrips, selectCrossings],
  (sortedTrips, crossings) => {
    const newestTrip = sortedTrips.at(-1);
    return groupTripsByMonth(sortedTrips).map(({ firstDate, trips }) => ({
      key: firstDate,
      trips,
      rows: trips.flatMap((trip) =>
        trip === newestTrip ? [trip, ...findTripCrossings(trip, crossings)] : trip,
      ),
    }));
  },
);
