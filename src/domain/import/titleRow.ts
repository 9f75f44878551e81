import { countPartialDates, findDateTexts } from './dateText';
import { parseDestination } from './destinationText';
import { normalizeWords } from './headerRoles';
import type { TableRow } from './splitTable';

/** Words of a title, or of the label of a date that is not a crossing. */
const TITLE_PATTERN =
  /\b(trips|travels|history|log|absences|report|name|exported|updated|printed|generated|created|prepared|since|as of|birth|voyages|historique|rapport|nom|exporte|mise? a jour|depuis|naissance)\b/;

function hasDestination({ cells, sourceText }: TableRow): boolean {
  // A shorter word such as "in" or "to" is also a country code.
  const words = normalizeWords(sourceText)
    .split(' ')
    .filter((word) => word.length > 2);
  return [...cells, ...words].some((text) => parseDestination(text, true) !== null);
}

/** False if `row`, which precedes the table's data, could describe a trip. */
export function isTitleRow(row: TableRow): boolean {
  // Excel's delimiter hint, which starts like "September".
  if (row.sourceText.startsWith('sep=')) return true;
  const dateCount = findDateTexts(row.sourceText).length + countPartialDates(row.sourceText);
  // Two dates can be a trip or a report period, so the user decides.
  if (dateCount >= 2) return false;
  if (TITLE_PATTERN.test(normalizeWords(row.sourceText))) return true;
  return dateCount === 0 && !hasDestination(row);
}
