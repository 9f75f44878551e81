import { getHeaderRole, isExplicitReturn, MAX_COLUMN_COUNT, normalizeWords } from './headerRoles';
import { SAMPLE_ROW_COUNT, type TableRow } from './splitTable';
import type { TableColumns } from './tableColumns';
import type { FileProblem } from './types';

const ARRIVAL_PATTERN = /\barriv/;
const LEG_HEADER_PATTERN =
  /\b(flights?|vols?|airlines?|airports?|aeroports?|legs?|segments?|origine?|provenance)\b/;
const STAY_PATTERN =
  /\b(days|nights|time|stays?|jours|temps|sejours?) ((spent|present|passes?) )?(in|au) canada\b|\b(days present|jours de presence)\b/;
const CANADIAN_DESTINATION_PATTERN =
  /^(canada|toronto|montreal|vancouver|calgary|edmonton|ottawa|winnipeg|halifax|y[a-z]{2})\b/;

/** True if two adjacent columns hold a route in one row and its reverse in another. */
function hasReversedRoute(rows: TableRow[]): boolean {
  const routeKeys = new Set<string>();
  return rows.some(({ cells }) =>
    cells.slice(0, MAX_COLUMN_COUNT).some((origin, index) => {
      const destination = cells[index + 1] ?? '';
      const isRoute = [origin, destination].every((cell) => /^\D+$/.test(cell));
      if (!isRoute || origin === destination) return false;
      routeKeys.add(`${index}\t${origin}\t${destination}`);
      return routeKeys.has(`${index}\t${destination}\t${origin}`);
    }),
  );
}

/**
 * Returns a problem if the two dates of each row are not a departure from Canada and a return to
 * it, but one leg of a journey or a stay in Canada. An explicit return header rules out both.
 */
export function checkRowMeaning(table: {
  titleRows: TableRow[];
  header: string[];
  columns: TableColumns;
  dataRows: TableRow[];
}): FileProblem | undefined {
  const { titleRows, columns } = table;
  const header = table.header.slice(0, MAX_COLUMN_COUNT);
  const returnHeader = header[columns.return] ?? '';
  if (isExplicitReturn(returnHeader)) return undefined;

  const sampleRows = table.dataRows.slice(0, SAMPLE_ROW_COUNT);
  const destinations = sampleRows.map(({ cells }) =>
    normalizeWords(cells[columns.destination ?? -1] ?? ''),
  );
  const isOriginHeader = (text: string, index: number) =>
    index !== columns.departure && /^(from|de)( city)?$/.test(normalizeWords(text));
  const hasLegColumn =
    header.some((text) => LEG_HEADER_PATTERN.test(normalizeWords(text))) ||
    header.some(isOriginHeader) ||
    destinations.some((text) => CANADIAN_DESTINATION_PATTERN.test(text));
  const isArrival = ARRIVAL_PATTERN.test(normalizeWords(returnHeader));
  const isUnlabelled = getHeaderRole(returnHeader) === undefined;
  if (isArrival && hasLegColumn) return { code: 'travelLegs' };
  if ((isArrival || isUnlabelled) && hasReversedRoute(sampleRows)) return { code: 'travelLegs' };

  const labels = [...header, ...titleRows.map(({ sourceText }) => sourceText)];
  const listsStays =
    destinations.includes('canada') ||
    labels.some((text) => STAY_PATTERN.test(normalizeWords(text)));
  return listsStays ? { code: 'staysInCanada' } : undefined;
}
