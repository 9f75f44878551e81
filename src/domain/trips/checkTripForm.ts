import { getLocalDate, isValidTime, MS_PER_MINUTE, type DateTime } from '../dates';
import type { FieldProblem, FormProblems } from '../fieldProblem';
import type { Profile } from '../records/profile';
import type { Trip } from '../records/trip';
import { doTripsOverlap } from './overlap';
import {
  createTripFromForm,
  hasCrossing,
  isSameTripEnd,
  toTripFormValues,
  type TripEndValues,
  type TripFormValues,
  type TripWithCrossings,
} from './tripForm';
import { checkTripDate } from './tripRules';

interface TripFormContext {
  tripId: string;
  /** Undefined for a new trip. */
  original: TripWithCrossings | undefined;
  trips: readonly Trip[];
  profile: Profile;
  now: DateTime;
}

function checkTime({ date, time }: TripEndValues, isTapped: boolean): FieldProblem | undefined {
  if (time === '') return isTapped && date !== '' ? { code: 'timeRequired' } : undefined;
  if (!isValidTime(time)) return { code: 'timeInvalid' };
  return date === '' ? { code: 'timeWithoutDate' } : undefined;
}

function checkFields(values: TripFormValues, context: TripFormContext): FormProblems {
  const { original, profile, now } = context;
  const today = getLocalDate(now);
  return {
    'departure.date': checkTripDate(values.departure.date, profile, today),
    'departure.time': checkTime(values.departure, hasCrossing(original, 'EXIT_CANADA')),
    'return.date': values.return.date
      ? checkTripDate(values.return.date, profile, today)
      : undefined,
    'return.time': checkTime(values.return, hasCrossing(original, 'ENTER_CANADA')),
  };
}

/** The form has no seconds, so instants are compared by the minute. Null if no time was given. */
function toEpochMinute(dateTime: DateTime | null, { time }: TripEndValues): number | null {
  return dateTime === null || time === '' ? null : Math.floor(Date.parse(dateTime) / MS_PER_MINUTE);
}

function checkOrder(values: TripFormValues, trip: Trip, now: DateTime): FormProblems | undefined {
  const departureMinute = toEpochMinute(trip.departureAt, values.departure);
  const returnMinute = toEpochMinute(trip.returnAt, values.return);
  const currentMinute = Date.parse(now) / MS_PER_MINUTE;

  if (trip.returnAt !== null && values.return.date < values.departure.date) {
    return { 'return.date': { code: 'returnBeforeDeparture' } };
  }
  if (departureMinute !== null && departureMinute > currentMinute) {
    return { 'departure.time': { code: 'timeInFuture' } };
  }
  if (returnMinute !== null && returnMinute > currentMinute) {
    return { 'return.time': { code: 'timeInFuture' } };
  }
  if (departureMinute !== null && returnMinute !== null && returnMinute < departureMinute) {
    return { 'return.time': { code: 'returnBeforeDeparture' } };
  }
  return undefined;
}

function checkOverlap(trip: Trip, trips: readonly Trip[]): FormProblems {
  const otherTrip = trips.find((other) => other.id !== trip.id && doTripsOverlap(trip, other));
  const code = trip.returnAt === null ? 'openTripOverlap' : 'tripOverlap';
  return { overlap: otherTrip && { code, trip: otherTrip } };
}

function hasSameEnds(first: TripFormValues, second: TripFormValues): boolean {
  return (
    isSameTripEnd(first.departure, second.departure) && isSameTripEnd(first.return, second.return)
  );
}

/** Problems are keyed by field path, and an overlap by `overlap`. */
export function checkTripForm(values: TripFormValues, context: TripFormContext): FormProblems {
  const { tripId, original, trips, now } = context;
  // Stored dates can break a rule, after a sync or a change of time zone. A note must still save.
  if (original && hasSameEnds(values, toTripFormValues(original))) return {};

  const fieldProblems = checkFields(values, context);
  if (Object.values(fieldProblems).some(Boolean)) return fieldProblems;

  const trip = createTripFromForm(values, tripId, original?.trip);
  return checkOrder(values, trip, now) ?? checkOverlap(trip, trips);
}
