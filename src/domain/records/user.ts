import { object } from 'yup';

import { createTextField, dateTimeField, idField } from './fields';

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** The `users/{uid}` document. `id` is the Firebase uid. */
export const userSchema = object({
  id: idField,
  email: createTextField(320),
  displayName: createTextField(MAX_DISPLAY_NAME_LENGTH),
  createdAt: dateTimeField,
});
