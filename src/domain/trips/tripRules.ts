import type { LocalDate } from '../dates';
import { checkPastDate, type FieldProblem } from '../fieldProblem';
import type { Profile } from '../records/profile';

type StatusDates = Pick<Profile, 'prStartDate' | 'temporaryStartDate'>;

/** A recorded trip's dates lie between the first day of status and `today`. */
export function checkTripDate(
  text: string,
  { prStartDate, temporaryStartDate }: StatusDates,
  today: LocalDate,
): FieldProblem | undefined {
  const firstDate = temporaryStartDate ?? prStartDate;
  const code = temporaryStartDate === null ? 'beforePrStart' : 'beforeTemporaryStart';
  return checkPastDate(text, today) ?? (text < firstDate ? { code, date: firstDate } : undefined);
}
