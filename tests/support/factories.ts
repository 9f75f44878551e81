import { PROFILE_ID } from '@/domain/records/profile';
import { DEFAULT_USER_SETTINGS } from '@/domain/records/user';

let lastId = 0;

/** The default is the user of `renderApp`, who has not confirmed the past trips. */
export function createUser(overrides = {}) {
  return {
    id: 'test-user',
    email: 'alex@example.com',
    displayName: 'Alex',
    createdAt: '2024-03-01T09:00:00-05:00',
    ...DEFAULT_USER_SETTINGS,
    ...overrides,
  };
}

export function createProfile(overrides = {}) {
  return {
    id: PROFILE_ID,
    prStartDate: '2021-03-01',
    temporaryStartDate: null,
    excludedPeriods: [],
    defaultReason: null,
    historyUnconfirmedBefore: '2024-03-01',
    ...overrides,
  };
}

/** The default is a closed manual trip with 3 days absent. */
export function createTrip(overrides = {}) {
  return {
    id: `trip-${++lastId}`,
    departureAt: '2023-05-01T09:00:00-04:00',
    returnAt: '2023-05-05T18:00:00-04:00',
    destination: 'US',
    method: 'MANUAL',
    reason: null,
    note: '',
    ...overrides,
  };
}

/** The default is a tapped exit with a GPS fix. Pass the `tripId` of its trip. */
export function createCrossing({ occurredAt = '2023-05-01T09:00:00-04:00', ...overrides } = {}) {
  return {
    id: `crossing-${++lastId}`,
    tripId: 'trip',
    direction: 'EXIT_CANADA',
    occurredAt,
    tappedAt: Date.parse(occurredAt),
    latitude: 42.90694,
    longitude: -78.90556,
    accuracyM: 8,
    locationSource: 'GPS',
    ...overrides,
  };
}

/** The default has 30 days absent and starts after the default `now` of `renderApp`. */
export function createPlan(overrides = {}) {
  return {
    id: `plan-${++lastId}`,
    startDate: '2024-07-01',
    endDate: '2024-08-01',
    label: 'Summer',
    ...overrides,
  };
}
