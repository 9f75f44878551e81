import { addYearsToDayNumber } from '../dates';
import type { DayRange } from './dayRange';

export const REQUIRED_DAYS = 1095;
export const MAX_PRE_PR_CREDIT = 365;
export const WINDOW_YEARS = 5;
export const PROJECTION_YEARS = 6;

/** Returns the five years that end the day before `referenceDay`. */
export function getWindow(referenceDay: number): DayRange {
  return { start: addYearsToDayNumber(referenceDay, -WINDOW_YEARS), end: referenceDay };
}

export function calculatePrePrCredit(prePrDays: number): number {
  return Math.min(prePrDays / 2, MAX_PRE_PR_CREDIT);
}

export function calculateEligibleDays(prDays: number, prePrDays: number): number {
  return Math.floor(prDays + calculatePrePrCredit(prePrDays));
}
