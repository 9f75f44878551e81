import { object, string, type InferType } from 'yup';

import { createEnumField, createTextField, dateTimeField, idField } from './fields';

export const MAX_NOTE_LENGTH = 200;
export const DEFAULT_DESTINATION = 'US';

export const TRIP_REASONS = [
  'TRANSPORTATION_JOB',
  'BUSINESS',
  'SELF_EMPLOYED_BUSINESS',
  'WORKING_HOLIDAY',
  'STUDY',
  'TOURISM',
  'FAMILY',
  'OTHER',
] as const;

export type TripReason = (typeof TRIP_REASONS)[number];

export const reasonField = createEnumField(TRIP_REASONS).nullable();

/**
 * The order of the two ends is a form rule and not part of this schema: after a change of time
 * zone, a tapped return can have an earlier local date than its departure.
 */
export const tripSchema = object({
  id: idField,
  departureAt: dateTimeField,
  /** Null while the trip is open. */
  returnAt: dateTimeField.nullable(),
  /** ISO 3166-1 alpha-2 code. */
  destination: string()
    .required()
    .matches(/^[A-Z]{2}$/),
  method: createEnumField(['TAP', 'MANUAL']),
  reason: reasonField,
  note: createTextField(MAX_NOTE_LENGTH),
});

export type Trip = InferType<typeof tripSchema>;
