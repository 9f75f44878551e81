import { MS_PER_DAY, type DateTime } from '../dates';

/** Returns the first instant after `now` that is a whole number of intervals after the departure. */
export function getNextReminderTime(departureAt: DateTime, intervalDays: number, now: Date): Date {
  const departureMs = Date.parse(departureAt);
  const intervalMs = intervalDays * MS_PER_DAY;
  const elapsedIntervalCount = Math.max(0, Math.floor((now.getTime() - departureMs) / intervalMs));
  return new Date(departureMs + (elapsedIntervalCount + 1) * intervalMs);
}
