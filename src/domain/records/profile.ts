import { array, object, type InferType } from 'yup';

import type { LocalDate } from '../dates';
import { dateField, idField } from './fields';
import { reasonField } from './trip';

/** An account has one profile, so every phone writes the same id. */
export const PROFILE_ID = 'main';
export const MAX_EXCLUDED_PERIOD_COUNT = 10;

/** A record syncs whole, so a setting that does not affect the count belongs in the user record. */
export const profileSchema = object({
  id: idField,
  prStartDate: dateField,
  temporaryStartDate: dateField.nullable(),
  excludedPeriods: array(object({ startDate: dateField, endDate: dateField }))
    .required()
    .max(MAX_EXCLUDED_PERIOD_COUNT),
  /** The reason given to tapped trips. */
  defaultReason: reasonField,
  /** Trips before this date are not recorded as they happen, so the user must enter them. */
  historyUnconfirmedBefore: dateField,
});

export type Profile = InferType<typeof profileSchema>;

export function getFirstStatusDate(
  profile: Pick<Profile, 'prStartDate' | 'temporaryStartDate'>,
): LocalDate {
  return profile.temporaryStartDate ?? profile.prStartDate;
}
