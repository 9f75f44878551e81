import { isValidDate, type LocalDate } from './dates';
import type { Trip } from './records/trip';

/** Why a form value is refused. `code` is a key of the catalog's `validation` section. */
export type FieldProblem =
  | {
      code:
        | 'dateRequired'
        | 'dateInvalid'
        | 'dateInFuture'
        | 'dateInPast'
        | 'afterApplicationDate'
        | 'endBeforeStart'
        | 'timeRequired'
        | 'timeInvalid'
        | 'timeInFuture'
        | 'timeWithoutDate'
        | 'returnBeforeDeparture'
        | 'temporaryStartNotBeforePr';
    }
  | { code: 'beforePrStart' | 'beforeTemporaryStart'; date: LocalDate }
  | { code: 'tripOverlap' | 'openTripOverlap'; trip: Trip };

/** Keyed by the field's path in the form values. An undefined entry is a valid field. */
export type FormProblems = Record<string, FieldProblem | undefined>;

function checkDate(text: string): FieldProblem | undefined {
  if (text === '') return { code: 'dateRequired' };
  return isValidDate(text) ? undefined : { code: 'dateInvalid' };
}

export function checkPastDate(text: string, today: LocalDate): FieldProblem | undefined {
  return checkDate(text) ?? (text > today ? { code: 'dateInFuture' } : undefined);
}

export function checkUpcomingDate(text: string, today: LocalDate): FieldProblem | undefined {
  return checkDate(text) ?? (text < today ? { code: 'dateInPast' } : undefined);
}

/** An invalid `startText` is a problem of the start field, not of this one. */
export function checkEndDate(text: string, startText: string): FieldProblem | undefined {
  const isBeforeStart = isValidDate(startText) && text < startText;
  return checkDate(text) ?? (isBeforeStart ? { code: 'endBeforeStart' } : undefined);
}
