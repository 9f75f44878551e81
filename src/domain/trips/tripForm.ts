import {
  createDateTime,
  getLocalDate,
  getLocalTime,
  getUtcOffset,
  UNKNOWN_TIME,
  type DateTime,
} from '../dates';
import type { Crossing, CrossingDirection } from '../records/crossing';
import type { Trip, TripReason } from '../records/trip';

/** One end of a trip as typed. An empty `time` means that it is not known. */
export interface TripEndValues {
  date: string;
  time: string;
}

export interface TripFormValues {
  departure: TripEndValues;
  /** An empty `date` leaves the trip open. */
  return: TripEndValues;
  destination: string;
  reason: TripReason | null;
  note: string;
}

/** A stored trip with the crossings that were tapped for it. */
export interface TripWithCrossings {
  trip: Trip;
  crossings: readonly Crossing[];
}

export const EMPTY_TRIP_END: TripEndValues = { date: '', time: '' };

export function hasCrossing(
  original: TripWithCrossings | undefined,
  direction: CrossingDirection,
): boolean {
  return original?.crossings.some((crossing) => crossing.direction === direction) ?? false;
}

function toEndValues(dateTime: DateTime | null, isTapped: boolean): TripEndValues {
  if (dateTime === null) return EMPTY_TRIP_END;
  const time = getLocalTime(dateTime);
  return { date: getLocalDate(dateTime), time: time === UNKNOWN_TIME && !isTapped ? '' : time };
}

export function toTripFormValues(original: TripWithCrossings): TripFormValues {
  const { departureAt, returnAt, destination, reason, note } = original.trip;
  return {
    departure: toEndValues(departureAt, hasCrossing(original, 'EXIT_CANADA')),
    return: toEndValues(returnAt, hasCrossing(original, 'ENTER_CANADA')),
    destination,
    reason,
    note,
  };
}

/** Keeps the offset of `originalDateTime`, and also its seconds if the end was not edited. */
function toEndDateTime(
  { date, time }: TripEndValues,
  originalDateTime?: DateTime | null,
): DateTime {
  const timeOfDay = time || UNKNOWN_TIME;
  if (!originalDateTime) return createDateTime(date, timeOfDay);
  if (originalDateTime.startsWith(`${date}T${timeOfDay}`)) return originalDateTime;
  return createDateTime(date, timeOfDay, getUtcOffset(originalDateTime));
}

/** `values` must have valid dates and times. */
export function createTripFromForm(values: TripFormValues, id: string, originalTrip?: Trip): Trip {
  return {
    id,
    departureAt: toEndDateTime(values.departure, originalTrip?.departureAt),
    returnAt: values.return.date ? toEndDateTime(values.return, originalTrip?.returnAt) : null,
    destination: values.destination,
    method: originalTrip?.method ?? 'MANUAL',
    reason: values.reason,
    note: values.note.trim(),
  };
}

export function isSameTripEnd(first: TripEndValues, second: TripEndValues): boolean {
  return first.date === second.date && first.time === second.time;
}
