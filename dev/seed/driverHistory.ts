import { addDays, MS_PER_MINUTE, toDayNumber, type DateTime, type LocalDate } from '@/domain/dates';
import type { Crossing, CrossingDirection } from '@/domain/records/crossing';
import { PROFILE_ID, type Profile } from '@/domain/records/profile';
import { DEFAULT_DESTINATION, type Trip } from '@/domain/records/trip';

const MINUTES_PER_DAY = 1440;
const HISTORY_DAYS = 1825;
const PR_DAYS = 1000;
const MAX_TRIP_MINUTES = 14 * MINUTES_PER_DAY;
const MISSING_LOCATION_PROBABILITY = 0.05;

const PORTS_OF_ENTRY = [
  { latitude: 42.3119, longitude: -83.074, hoursBehindUtc: 5 }, // Ambassador Bridge
  { latitude: 42.9069, longitude: -78.9059, hoursBehindUtc: 5 }, // Peace Bridge
  { latitude: 49.0005, longitude: -97.2378, hoursBehindUtc: 6 }, // Emerson
  { latitude: 48.9984, longitude: -111.9603, hoursBehindUtc: 7 }, // Coutts
  { latitude: 49.0023, longitude: -122.7355, hoursBehindUtc: 8 }, // Pacific Highway
] as const;

type PortOfEntry = (typeof PORTS_OF_ENTRY)[number];
type Random = () => number;

export interface DriverHistoryOptions {
  /** Up to 40,000. */
  tripCount: number;
  today: LocalDate;
  seed: number;
}

export interface DriverHistory {
  profile: Profile;
  /** Closed, oldest first, and without overlap. */
  trips: Trip[];
  /** The exit and the return of each trip. */
  crossings: Crossing[];
}

/** Returns the same five years of tapped trips for the same options. All end before `today`. */
export function createDriverHistory(options: DriverHistoryOptions): DriverHistory {
  const { tripCount, today, seed } = options;
  const random = createRandom(seed);
  const temporaryStartDate = addDays(today, -HISTORY_DAYS);
  // Starting one UTC day late keeps every local date on or after `temporaryStartDate`.
  const firstMinute = (toDayNumber(temporaryStartDate) + 1) * MINUTES_PER_DAY;
  const intervalMinutes = ((HISTORY_DAYS - 1) * MINUTES_PER_DAY) / tripCount;
  const trips: Trip[] = [];
  const crossings: Crossing[] = [];
  let port: PortOfEntry = PORTS_OF_ENTRY[0];
  let previousReturnMinute = -Infinity;

  for (let index = 0; index < tripCount; index++) {
    const departureMinute = firstMinute + (index + random() * 0.2) * intervalMinutes;
    const durationMinutes =
      Math.min(intervalMinutes * 0.75, MAX_TRIP_MINUTES) * (0.2 + random() * 0.8);
    // Changing time zone only after hours in Canada keeps the local times in ascending order.
    if (departureMinute - previousReturnMinute > 5 * 60) {
      port = PORTS_OF_ENTRY[Math.floor(random() * PORTS_OF_ENTRY.length)] ?? port;
    }
    previousReturnMinute = departureMinute + durationMinutes;

    const tripId = createUuid(random);
    const exit = createCrossing(tripId, 'EXIT_CANADA', departureMinute, port, random);
    const entry = createCrossing(tripId, 'ENTER_CANADA', previousReturnMinute, port, random);
    crossings.push(exit, entry);
    trips.push({
      id: tripId,
      departureAt: exit.occurredAt,
      returnAt: entry.occurredAt,
      destination: DEFAULT_DESTINATION,
      method: 'TAP',
      reason: 'TRANSPORTATION_JOB',
      note: '',
    });
  }

  const profile: Profile = {
    id: PROFILE_ID,
    prStartDate: addDays(today, -PR_DAYS),
    temporaryStartDate,
    excludedPeriods: [],
    defaultReason: 'TRANSPORTATION_JOB',
    historyUnconfirmedBefore: today,
  };
  return { profile, trips, crossings };
}

/** Returns a generator of numbers in [0, 1): the Park-Miller linear congruential sequence. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

function createCrossing(
  tripId: string,
  direction: CrossingDirection,
  epochMinute: number,
  port: PortOfEntry,
  random: Random,
): Crossing {
  const tappedAt = Math.floor(epochMinute) * MS_PER_MINUTE;
  const hasLocation = random() >= MISSING_LOCATION_PROBABILITY;
  const addNoise = (degrees: number) => Number((degrees + (random() - 0.5) / 500).toFixed(5));
  return {
    id: createUuid(random),
    tripId,
    direction,
    occurredAt: formatPortTime(tappedAt, port),
    tappedAt,
    latitude: hasLocation ? addNoise(port.latitude) : null,
    longitude: hasLocation ? addNoise(port.longitude) : null,
    accuracyM: hasLocation ? Math.round(4 + random() * 30) : null,
    locationSource: hasLocation ? 'GPS' : 'NONE',
  };
}

/** Approximates daylight saving time as 08:00 UTC on March 11 to 08:00 UTC on November 4. */
function formatPortTime(epochMs: number, port: PortOfEntry): DateTime {
  const monthToHour = new Date(epochMs).toISOString().slice(5, 13);
  const isDaylightTime = monthToHour >= '03-11T08' && monthToHour < '11-04T08';
  const hoursBehindUtc = port.hoursBehindUtc - (isDaylightTime ? 1 : 0);
  const localTime = new Date(epochMs - hoursBehindUtc * 60 * MS_PER_MINUTE).toISOString();
  return `${localTime.slice(0, 19)}-0${hoursBehindUtc}:00`;
}

function createUuid(random: Random): string {
  const createHex = (length: number) =>
    Math.floor(random() * 16 ** length)
      .toString(16)
      .padStart(length, '0');
  return [
    createHex(4) + createHex(4),
    createHex(4),
    `4${createHex(3)}`,
    `8${createHex(3)}`,
    createHex(6) + createHex(6),
  ].join('-');
}
