import { addDays, createDateTime, type LocalDate } from '@/domain/dates';
import type { Crossing, CrossingDirection } from '@/domain/records/crossing';
import { PROFILE_ID, type Profile } from '@/domain/records/profile';
import type { Trip } from '@/domain/records/trip';

import { FAKE_FIX } from '../fakes/fakeLocation';

const TRIPS = [
  { daysAgo: 610, nights: 15, destination: 'PT', method: 'MANUAL', reason: 'TOURISM' },
  { daysAgo: 402, nights: 4, destination: 'US', method: 'MANUAL', reason: 'BUSINESS' },
  { daysAgo: 215, nights: 8, destination: 'MX', method: 'MANUAL', reason: 'TOURISM' },
  { daysAgo: 69, nights: 4, destination: 'US', method: 'TAP', reason: 'BUSINESS' },
  { daysAgo: 57, nights: 22, destination: 'IN', method: 'MANUAL', reason: 'FAMILY' },
  { daysAgo: 27, nights: 4, destination: 'US', method: 'TAP', reason: 'BUSINESS' },
  { daysAgo: 13, nights: 0, destination: 'US', method: 'TAP', reason: 'TOURISM' },
  { daysAgo: 6, nights: 4, destination: 'US', method: 'TAP', reason: 'BUSINESS' },
] as const;

function createCrossing(trip: Trip, direction: CrossingDirection, occurredAt: string): Crossing {
  return {
    id: `${trip.id}-${direction}`,
    tripId: trip.id,
    direction,
    occurredAt,
    tappedAt: Date.parse(occurredAt),
    locationSource: 'GPS',
    ...FAKE_FIX,
  };
}

/** Returns a resident about three quarters of the way to 1,095 days, who is in Canada `today`. */
export function createTravellerHistory(today: LocalDate) {
  const profile: Profile = {
    id: PROFILE_ID,
    prStartDate: addDays(today, -726),
    temporaryStartDate: addDays(today, -1090),
    excludedPeriods: [],
    defaultReason: null,
    historyUnconfirmedBefore: today,
  };
  const trips = TRIPS.map(({ daysAgo, nights, ...details }, index) => ({
    ...details,
    id: `traveller-trip-${index + 1}`,
    departureAt: createDateTime(addDays(today, -daysAgo), '07:12'),
    returnAt: createDateTime(addDays(today, nights - daysAgo), '19:48'),
    note: '',
  }));
  const crossings = trips
    .filter((trip) => trip.method === 'TAP')
    .flatMap((trip) => [
      createCrossing(trip, 'EXIT_CANADA', trip.departureAt),
      createCrossing(trip, 'ENTER_CANADA', trip.returnAt),
    ]);
  return { profile, trips, crossings };
}
