import { fromDayNumber, type LocalDate } from '../dates';
import { findFirstDayWithTotal } from './projection';
import { REQUIRED_DAYS } from './rules';
import { createTimeline } from './timeline';
import type { PresenceInput } from './types';

/**
 * Returns the first date with a total of `REQUIRED_DAYS + marginDays`, or null if there is none
 * within six years. It can be more than `marginDays` after the eligibility date.
 */
export function findDateWithMargin(input: PresenceInput, marginDays: number): LocalDate | null {
  const day = findFirstDayWithTotal(createTimeline(input), REQUIRED_DAYS + marginDays);
  return day === null ? null : fromDayNumber(day);
}

/** Returns the first date with `REQUIRED_DAYS` PR days, or null if there is none in six years. */
export function findDateWithoutPrePrCredit(input: PresenceInput): LocalDate | null {
  return findDateWithMargin({ ...input, temporaryStartDate: null }, 0);
}
