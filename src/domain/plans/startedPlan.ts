import type { LocalDate } from '../dates';
import type { RecordChanges } from '../records/collections';
import type { PlannedTrip } from '../records/plannedTrip';
import type { Trip } from '../records/trip';
import type { User } from '../records/user';
import type { TripFormValues } from '../trips/tripForm';

/** A recorded trip has no future date, so a plan that ends after `today` becomes an open trip. */
export function toTripEntry(
  plan: PlannedTrip,
  today: LocalDate,
): Pick<TripFormValues, 'departure' | 'return' | 'note'> {
  return {
    departure: { date: plan.startDate, time: '' },
    return: { date: plan.endDate > today ? '' : plan.endDate, time: '' },
    note: plan.label,
  };
}

/** Removes `plan`, which `trip` replaces. An open trip takes its end date as the expected return. */
export function createPlanReplacementChanges(
  plan: PlannedTrip,
  trip: Trip,
  user: User,
): RecordChanges {
  const expectedReturn = { tripId: trip.id, date: plan.endDate };
  return {
    upsert: { user: trip.returnAt === null ? [{ ...user, expectedReturn }] : [] },
    remove: { plannedTrips: [plan.id] },
  };
}
