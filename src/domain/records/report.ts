import { number, object, type InferType } from 'yup';

import { dateField, dateTimeField, idField } from './fields';

export const reportSchema = object({
  id: idField,
  rangeStart: dateField,
  rangeEnd: dateField,
  eligibleDays: number().integer().min(0).required(),
  absenceDays: number().integer().min(0).required(),
  generatedAt: dateTimeField,
  /** Set when the report was saved to Documents. */
  documentId: idField.nullable(),
});

export type Report = InferType<typeof reportSchema>;
