import { mixed, string } from 'yup';

import { isValidDate, isValidDateTime } from '../dates';

// Validation messages are keys of the text catalog, so a form shows them in the user's language.

export const dateField = string()
  .required('validation.dateRequired')
  .test('date', 'validation.dateInvalid', (value) => !value || isValidDate(value));

export const dateTimeField = string()
  .required()
  .test('dateTime', (value) => !value || isValidDateTime(value));

export const idField = string().required().max(128);

export function createTextField(maxLength: number) {
  return string().defined().max(maxLength, 'validation.textTooLong');
}

export function createEnumField<Value extends string>(values: readonly Value[]) {
  return mixed<Value>().oneOf(values).required();
}
