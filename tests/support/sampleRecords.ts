import { createCrossing, createProfile, createTrip, createUser } from './factories';

const DATE_TIME = '2024-03-01T09:00:00-05:00';

/** One valid record for each collection, with every optional field filled in. */
export function createSampleRecords(userId) {
  return {
    user: createUser({
      id: userId,
      email: 'amara@example.com',
      displayName: 'Amara',
      historyConfirmedFrom: '2019-01-15',
      expectedReturn: { tripId: 'trip', date: '2024-04-01' },
    }),
    profile: createProfile({
      temporaryStartDate: '2019-01-15',
      excludedPeriods: [{ startDate: '2020-01-01', endDate: '2020-02-29' }],
      defaultReason: 'TRANSPORTATION_JOB',
    }),
    trips: createTrip({ id: 'trip', reason: 'FAMILY', note: 'Buffalo' }),
    crossings: createCrossing({ id: 'crossing' }),
    plannedTrips: { id: 'plan', startDate: '2024-07-01', endDate: '2024-07-31', label: 'Summer' },
    documents: {
      id: 'document',
      title: 'Passport',
      category: 'PASSPORT',
      pageCount: 2,
      sizeBytes: 48_000,
      thumbnailBase64: 'AAAA',
      remotePath: 'documents/document',
      createdAt: DATE_TIME,
    },
    sessions: {
      id: 'session',
      mode: 'RANDOM20',
      questionIds: [1, 50, 100],
      chosenIndexes: [0, 3, 1],
      startedAt: DATE_TIME,
      finishedAt: DATE_TIME,
    },
    reports: {
      id: 'report',
      rangeStart: '2019-03-01',
      rangeEnd: '2024-02-29',
      eligibleDays: 1096,
      absenceDays: 3,
      generatedAt: DATE_TIME,
      documentId: 'document',
    },
  };
}

export function createVersion(record, updatedAt = 1000) {
  return { ...record, updatedAt, deleted: false };
}

export function createTombstone({ id }, updatedAt = 1000) {
  return { id, updatedAt, deleted: true };
}
