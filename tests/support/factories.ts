import { DEFAULT_SAFETY_MARGIN_DAYS, PROFILE_ID } from '@/domain/records/profile';

let lastId = 0;

export function createProfile(overrides = {}) {
  return {
    id: PROFILE_ID,
    prStartDate: '2021-03-01',
    temporaryStartDate: null,
    excludedPeriods: [],
    defaultReason: null,
    hasConfirmedNoPastTrips: true,
    safetyMarginDays: DEFAULT_SAFETY_MARGIN_DAYS,
    expectedReturn: null,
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
