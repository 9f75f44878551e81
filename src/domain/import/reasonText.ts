import type { TripReason } from '../records/trip';
import { normalizeForSearch } from '../text';

/** Normalized English and French wordings. The first pattern that matches the whole text applies. */
const REASON_PATTERNS: [TripReason, RegExp][] = [
  ['TRANSPORTATION_JOB', /^((emploi|travail) .{0,24})?transport(s|ation)?( job)?$/],
  ['TRANSPORTATION_JOB', /^(trucking|truck driv(er|ing)|camionn(age|eur))$/],
  ['SELF_EMPLOYED_BUSINESS', /^self employ(ed|ment)( business)?$|^.{0,30}\bautonome\b.{0,12}$/],
  ['WORKING_HOLIDAY', /^(working holiday|vacances travail|pvt)$/],
  ['BUSINESS', /^(business( trip)?|(voyage d )?affaires)$/],
  ['STUDY', /^(study|studies|school|etudes?)$/],
  ['TOURISM', /^(tourisme?|vacation|holidays?|leisure|vacances)$/],
  ['FAMILY', /^((visit(ing)? )?family( visit)?|famille|(visite|raisons?) familiales?)$/],
  ['OTHER', /^(other|autres?)$/],
];

export function parseReason(text: string): TripReason | null {
  const words = normalizeForSearch(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
  return REASON_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}
