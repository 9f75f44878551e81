import Papa from 'papaparse';

import { findDateTexts, isDateCell, replaceDates } from './dateText';
import { isTripTableHeader } from './headerRoles';
import type { FileProblem } from './types';

/** How many rows that are not empty decide the layout of a text. */
export const SAMPLE_ROW_COUNT = 200;

const DELIMITERS = ['\t', ';', ',', '|'];
const CONNECTOR_PATTERN = /^(?:from|to|until|du|au|[^a-z]*)$/i;

export interface TableRow {
  rowNumber: number;
  cells: string[];
  sourceText: string;
}

export function countDateCells(cells: string[]): number {
  return cells.filter((cell) => isDateCell(cell.trim())).length;
}

/** Papa's own guess reads only the first ten rows, and title rows or commas in dates mislead it. */
function findDelimiter(sampleText: string, minDateCount: number): string | undefined {
  const rowCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(sampleText, { delimiter, newline: '\n' });
    return data.filter((cells) => cells.length > 1 && countDateCells(cells) >= minDateCount).length;
  });
  const maxRowCount = Math.max(...rowCounts);
  return maxRowCount > 0 ? DELIMITERS[rowCounts.indexOf(maxRowCount)] : undefined;
}

function splitDelimitedText(text: string, delimiter: string): TableRow[] | FileProblem {
  // Papa takes a quote after a space literally, as in: 2024-05-01, "Buffalo, NY"
  const hasPaddedQuotes = !text.includes(`${delimiter}"`) && text.includes(`${delimiter} "`);
  const { data, errors } = Papa.parse<string[]>(
    hasPaddedQuotes ? text.replaceAll(`${delimiter} "`, `${delimiter}"`) : text,
    { delimiter, newline: '\n' },
  );
  // A stray quote makes one cell of all the rows up to the next quote, which Papa may find valid.
  const errorIndexes = new Set(errors.map(({ row }) => row));
  const containsTripRow = (cell: string) =>
    cell.split('\n').some((line) => countDateCells(line.split(delimiter)) >= 2);
  const malformedIndex = data.findIndex((cells, index) =>
    cells.some((cell) => cell.includes('\n') && (errorIndexes.has(index) || containsTripRow(cell))),
  );
  if (malformedIndex >= 0) return { code: 'unclosedQuote', rowNumber: malformedIndex + 1 };

  return data.map((rawCells, index) => {
    const cells = rawCells.map((cell) => cell.trim());
    return { rowNumber: index + 1, cells, sourceText: cells.filter(Boolean).join(' · ') };
  });
}

/** The cells are the dates of `line`, then its other text. */
function splitFreeLine(line: string, index: number): TableRow {
  const dateTexts = findDateTexts(line);
  const words = replaceDates(line, '\t')
    .split(/[\t;|"]| {2}/)
    .map((text) => text.replace(/^[\s,:–-]+|[,:–-]$/g, '').trim())
    .filter((text) => !CONNECTOR_PATTERN.test(text));
  // A line without dates stays whole: its words do not align with the cells of other lines.
  const cells =
    dateTexts.length === 0
      ? [line.trim()]
      : [dateTexts[0] ?? '', dateTexts[1] ?? '', ...dateTexts.slice(2), ...words];
  return { rowNumber: index + 1, cells, sourceText: line.trim() };
}

/** Returns the rows of `text` that are not empty. `sampleLines` are its first lines. */
export function splitTable(text: string, sampleLines: string[]): TableRow[] | FileProblem {
  const sampleText = sampleLines.join('\n');
  const isFreeText = () =>
    !isTripTableHeader(sampleLines[0] ?? '') &&
    sampleLines.some((line) => findDateTexts(line).length >= 2);
  // A table of open trips has one date in each row.
  const delimiter =
    findDelimiter(sampleText, 2) ?? (isFreeText() ? undefined : findDelimiter(sampleText, 1));
  const rows = delimiter
    ? splitDelimitedText(text, delimiter)
    : text.split('\n').map(splitFreeLine);
  return 'code' in rows ? rows : rows.filter(({ sourceText }) => sourceText !== '');
}
