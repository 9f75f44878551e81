import { array, number, object, type InferType } from 'yup';

import { createEnumField, dateTimeField, idField } from './fields';

export const practiceSessionSchema = object({
  id: idField,
  mode: createEnumField(['ALL', 'RANDOM20', 'MISSED']),
  /** In the order of asking. */
  questionIds: array(number().integer().min(1).max(100).required()).required().min(1).max(100),
  /** One index into the question's bundled `options` for each question answered so far. */
  chosenIndexes: array(number().integer().min(0).max(3).required()).required().max(100),
  startedAt: dateTimeField,
  finishedAt: dateTimeField.nullable(),
});

export type PracticeSession = InferType<typeof practiceSessionSchema>;
