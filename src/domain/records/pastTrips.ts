import { getLocalDate, type LocalDate } from '../dates';
import { getFirstStatusDate, type Profile } from './profile';
import type { Trip } from './trip';

/** A trip that ends after `date` was in progress then, such as the trip that set-up creates. */
function isTripBefore({ departureAt, returnAt }: Trip, date: LocalDate): boolean {
  return returnAt !== null && getLocalDate(departureAt) < date && getLocalDate(returnAt) <= date;
}

/**
 * True until a trip lies before `profile.historyUnconfirmedBefore`, or `historyConfirmedFrom`
 * covers the first status date.
 */
export function needsPastTrips(
  profile: Profile,
  historyConfirmedFrom: LocalDate | null,
  trips: readonly Trip[],
): boolean {
  const isConfirmed =
    historyConfirmedFrom !== null && historyConfirmedFrom <= getFirstStatusDate(profile);
  return (
    !isConfirmed && !trips.some((trip) => isTripBefore(trip, profile.historyUnconfirmedBefore))
  );
}
