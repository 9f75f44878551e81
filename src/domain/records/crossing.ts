import { number, object, type InferType } from 'yup';

import { createEnumField, dateTimeField, idField } from './fields';

export const DIRECTIONS = ['EXIT_CANADA', 'ENTER_CANADA'] as const;

/** One tap. An end of a trip that was entered by hand has no crossing. */
export const crossingSchema = object({
  id: idField,
  tripId: idField,
  direction: createEnumField(DIRECTIONS),
  /** Equals the trip's `departureAt` or `returnAt`, also after the trip is edited. */
  occurredAt: dateTimeField,
  /** Epoch milliseconds of the tap, which is when the location was read. */
  tappedAt: number().integer().required(),
  latitude: number().min(-90).max(90).defined().nullable(),
  longitude: number().min(-180).max(180).defined().nullable(),
  accuracyM: number().min(0).defined().nullable(),
  locationSource: createEnumField(['GPS', 'NONE']),
});

export type Crossing = InferType<typeof crossingSchema>;
export type CrossingDirection = Crossing['direction'];
