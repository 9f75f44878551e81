import { getCalendars } from 'expo-localization';

import type { DateTime } from '@/domain/dates';
import { toDateTimeInZone } from '@/domain/timeZone';

export interface Clock {
  now(): Date;
  /** The date and time in the time zone that the phone is in at this moment. */
  getLocalNow(): DateTime;
}

export const systemClock: Clock = {
  now: () => new Date(),
  // Hermes caches the UTC offset for the life of the process, so after a flight `Date` still uses
  // the previous zone. expo-localization reads the zone from the system on each call.
  getLocalNow: () => toDateTimeInZone(new Date(), getCalendars()[0].timeZone),
};
