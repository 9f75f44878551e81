import { RECORD_SCHEMAS } from '@/domain/records/collections';

import { createDriverHistory } from './driverHistory';

const TODAY = '2026-06-01';

describe.each([10, 1800, 40_000])('a history of %i trips', (tripCount) => {
  const { profile, trips, crossings } = createDriverHistory({ tripCount, today: TODAY, seed: 7 });
  const times = trips.flatMap((trip) => [trip.departureAt, trip.returnAt]);

  test('has a distinct id for each trip and each of its two crossings', () => {
    expect(new Set([...trips, ...crossings].map(({ id }) => id)).size).toBe(tripCount * 3);
  });

  test('never goes back in instant or in local date', () => {
    const isOutOfOrder = (time, index) =>
      Date.parse(time) <= Date.parse(times[index]) || time.slice(0, 10) < times[index].slice(0, 10);
    expect(times.slice(1).filter(isOutOfOrder)).toEqual([]);
  });

  test('lies between the first status date and today', () => {
    expect(times.filter((time) => time < profile.temporaryStartDate || time >= TODAY)).toEqual([]);
  });
});

test('every record satisfies its schema', () => {
  const { profile, trips, crossings } = createDriverHistory({
    tripCount: 100,
    today: TODAY,
    seed: 1,
  });
  const findInvalid = (name, records) =>
    records.filter((record) => !RECORD_SCHEMAS[name].isValidSync(record, { strict: true }));
  expect([
    ...findInvalid('profile', [profile]),
    ...findInvalid('trips', trips),
    ...findInvalid('crossings', crossings),
  ]).toEqual([]);
});

test('the same seed gives the same history', () => {
  const options = { tripCount: 10, today: TODAY, seed: 3 };
  expect(createDriverHistory(options)).toEqual(createDriverHistory(options));
});
