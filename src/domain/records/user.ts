import { number, object, type InferType } from 'yup';

import { createTextField, dateField, dateTimeField, idField } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The `users/{uid}` document. `id` is the Firebase uid. */
export const userSchema = object({
  id: idField,
  email: createTextField(320),
  displayName: createTextField(MAX_DISPLAY_NAME_LENGTH),
  createdAt: dateTimeField,
  /** The first status date at the time when the user confirmed that no past trip is missing. */
  historyConfirmedFrom: dateField.nullable(),
  safetyMarginDays: number().integer().min(0).max(365).required(),
  /** The Simulator's assumed return. It applies only while the trip `tripId` is open. */
  expectedReturn: object({ tripId: idField, date: dateField }).defined().nullable(),
});

export type User = InferType<typeof userSchema>;

export const DEFAULT_USER_SETTINGS = {
  historyConfirmedFrom: null,
  safetyMarginDays: 30,
  expectedReturn: null,
} satisfies Partial<User>;
