import type { LocalDate } from '@/domain/dates';
import type { RecordChanges } from '@/domain/records/collections';

import { createDriverHistory } from './driverHistory';
import { createTravellerHistory } from './travellerHistory';

export const TEST_PASSWORD = 'border-days';

export const TEST_ACCOUNTS = {
  new: { email: 'new@example.com', displayName: '', description: 'no profile yet' },
  traveller: { email: 'traveller@example.com', displayName: 'Alex', description: 'a few trips' },
  driver: {
    email: 'driver@example.com',
    displayName: 'Sam',
    description: 'five years of crossings',
  },
};

export type TestAccountName = keyof typeof TEST_ACCOUNTS;

export type Records = NonNullable<RecordChanges['upsert']>;

const DRIVER_TRIP_COUNT = 900;

/** Returns the profile and travel history of a test account. */
export function createTestRecords(name: TestAccountName, today: LocalDate): Records {
  if (name === 'new') return {};
  const { profile, trips, crossings } =
    name === 'traveller'
      ? createTravellerHistory(today)
      : createDriverHistory({ tripCount: DRIVER_TRIP_COUNT, today, seed: 1 });
  return { trips, crossings, profile: [profile] };
}
