import { array, boolean, number, object, type InferType } from 'yup';

import { dateField, idField } from './fields';
import { reasonField } from './trip';

/** An account has one profile, so every phone writes the same id. */
export const PROFILE_ID = 'main';
export const MAX_EXCLUDED_PERIOD_COUNT = 10;
export const DEFAULT_SAFETY_MARGIN_DAYS = 30;

export const profileSchema = object({
  id: idField,
  prStartDate: dateField,
  temporaryStartDate: dateField.nullable(),
  excludedPeriods: array(object({ startDate: dateField, endDate: dateField }))
    .required()
    .max(MAX_EXCLUDED_PERIOD_COUNT),
  /** The reason given to tapped trips. */
  defaultReason: reasonField,
  hasConfirmedNoPastTrips: boolean().required(),
  safetyMarginDays: number().integer().min(0).max(365).required(),
  /** The Simulator's assumed return. It applies only while the trip `tripId` is open. */
  expectedReturn: object({ tripId: idField, date: dateField }).defined().nullable(),
});

export type Profile = InferType<typeof profileSchema>;
