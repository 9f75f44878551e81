import type { LocalDate } from '../dates';
import { hasI94Evidence } from './i94Evidence';
import { createEmptyRow } from './importRow';
import { MAX_ROW_COUNT } from './inputLimits';
import { scanI94, type I94Record } from './scanI94';
import type { DateOrder, FileProblem, HistorySource, ImportRow } from './types';

interface DatedRecord {
  record: I94Record;
  date: LocalDate;
}

function compareDates(first: DatedRecord, second: DatedRecord): number {
  return first.date < second.date ? -1 : Number(first.date > second.date);
}

/**
 * Returns `records` oldest first. Within a date they keep the order of the list, which the row
 * numbers restore if a spreadsheet sorted it. The list is newest first unless its dates mostly rise.
 */
function sortRecords(records: DatedRecord[]): DatedRecord[] {
  const listNumbers = new Set(records.map(({ record }) => record.listNumber));
  const list = [...records];
  if (listNumbers.size === records.length && !listNumbers.has(undefined)) {
    list.sort((first, second) => (first.record.listNumber ?? 0) - (second.record.listNumber ?? 0));
  }
  const trend = list.reduce(
    (sum, entry, index) => sum + compareDates(entry, list[index - 1] ?? entry),
    0,
  );
  return (trend > 0 ? list : list.reverse()).sort(compareDates);
}

function createRecordRow(record: I94Record, date: LocalDate | null): ImportRow {
  const row = createEmptyRow(record.listNumber ?? record.lineNumber, record.sourceText);
  row.destination = 'US';
  row[record.isArrival ? 'departureDate' : 'returnDate'] = date;
  if (date === null) row.unknownDate = record.date.text;
  return row;
}

function isSameCrossing(first: DatedRecord, second: DatedRecord): boolean {
  return (
    first.date === second.date &&
    first.record.isArrival === second.record.isArrival &&
    first.record.location === second.record.location
  );
}

/** Pairs each arrival with the departure that directly follows it. */
function pairRecords(records: I94Record[], dateOrder: DateOrder): ImportRow[] {
  const rows: ImportRow[] = [];
  const datedRecords: DatedRecord[] = [];
  const numberedKeys = new Set<string>();
  for (const record of records) {
    const date = record.date[dateOrder];
    // The same numbered row appears twice if a page was pasted twice.
    const key = `${record.listNumber} ${date} ${record.isArrival} ${record.location}`;
    if (date === null) rows.push(createRecordRow(record, null));
    else if (!numberedKeys.has(key)) datedRecords.push({ record, date });
    else rows.push({ ...createRecordRow(record, date), kind: 'duplicateRow' });
    if (record.listNumber !== undefined) numberedKeys.add(key);
  }

  let previous: DatedRecord | undefined;
  let unpairedArrival: ImportRow | undefined;
  for (const current of sortRecords(datedRecords)) {
    const { record, date } = current;
    if (previous && isSameCrossing(previous, current)) {
      rows.push({ ...createRecordRow(record, date), kind: 'duplicateRow' });
    } else if (unpairedArrival && !record.isArrival) {
      unpairedArrival.returnDate = date;
      unpairedArrival.sourceText += `\n${record.sourceText}`;
      unpairedArrival = undefined;
    } else {
      const row = createRecordRow(record, date);
      rows.push(row);
      unpairedArrival = record.isArrival ? row : undefined;
    }
    previous = current;
  }
  return rows;
}

/** Reads a US CBP I-94 travel history, which has one crossing in each row. */
export function readI94(lines: string[]): HistorySource | FileProblem {
  const { records, otherRows } = scanI94(lines);
  if (records.length > MAX_ROW_COUNT) return { code: 'tooManyRows' };
  // A PDF copied column by column has all the dates, then all the types.
  const unreadableCount = otherRows.filter(({ kind }) => kind === 'unreadableRow').length;
  if (unreadableCount > records.length) return { code: 'misalignedI94' };
  if (!hasI94Evidence(lines, records, otherRows)) return { code: 'crossingLog' };
  return {
    format: 'I94',
    dates: records.map(({ date }) => date),
    createRows: (dateOrder) => [...pairRecords(records, dateOrder), ...otherRows],
  };
}
