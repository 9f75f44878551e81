import { object, type InferType } from 'yup';

import { createTextField, dateField, idField } from './fields';

export const MAX_LABEL_LENGTH = 60;

export const plannedTripSchema = object({
  id: idField,
  startDate: dateField,
  endDate: dateField,
  label: createTextField(MAX_LABEL_LENGTH),
});

export type PlannedTrip = InferType<typeof plannedTripSchema>;
