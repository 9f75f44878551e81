import { escapeHtml } from '../documents/printableHtml';
import {
  CELL_PADDING,
  CONTENT_WIDTH,
  FONT_SIZE,
  HEADING_HEIGHT,
  LINE_HEIGHT,
  ROW_SPACING,
} from './reportStyle';

/** Every string of a table is plain text. */
export interface Table {
  heading: string;
  /** The widths sum to `CONTENT_WIDTH`. */
  columns: { title: string; width: number; isNumeric?: boolean }[];
  /** The first column only numbers the rows, so details start under the second. */
  isNumbered?: boolean;
  rows: TableRow[];
}

export interface TableRow {
  cells: string[];
  /** Lines across the table, under the cells. */
  details?: string[];
  isSum?: boolean;
}

/** HTML with an upper estimate of its height. */
export interface Block {
  html: string;
  height: number;
}

/** More than the average of catalog text, dates and numbers. */
const CELL_CHARACTER_WIDTH = 0.62 * FONT_SIZE;
/** A detail can be a user's note, in capitals or in any script. */
const DETAIL_CHARACTER_WIDTH = FONT_SIZE;

function countLines(text: string, width: number, characterWidth: number): number {
  return Math.ceil((text.length * characterWidth) / (width - 2 * CELL_PADDING));
}

function layOutCells(tag: 'th' | 'td', cells: string[], columns: Table['columns']): Block {
  let html = '';
  let lineCount = 1;
  columns.forEach(({ width, isNumeric }, index) => {
    const text = cells[index] ?? '';
    html += `<${tag}${isNumeric ? ' class="number"' : ''}>${escapeHtml(text)}</${tag}>`;
    lineCount = Math.max(lineCount, countLines(text, width, CELL_CHARACTER_WIDTH));
  });
  return { html: `<tr>${html}</tr>`, height: lineCount * LINE_HEIGHT + ROW_SPACING };
}

/** Each row is a `tbody`, which keeps its details on the same page as its cells. */
export function layOutRow(
  { cells, details = [], isSum }: TableRow,
  { columns, isNumbered }: Table,
): Block {
  const detailColumns = columns.slice(isNumbered ? 1 : 0);
  const detailWidth = detailColumns.reduce((sum, { width }) => sum + width, 0);
  const indent = isNumbered ? '<td></td>' : '';
  let { html, height } = layOutCells('td', cells, columns);
  for (const detail of details) {
    html += `<tr>${indent}<td class="detail" colspan="${detailColumns.length}">${escapeHtml(detail)}</td></tr>`;
    height += countLines(detail, detailWidth, DETAIL_CHARACTER_WIDTH) * LINE_HEIGHT + ROW_SPACING;
  }
  return { html: `<tbody${isSum ? ' class="sum"' : ''}>${html}</tbody>`, height };
}

/** Returns the heading and the header row. The `table` element is left open. */
export function layOutTableStart(heading: string, { columns }: Table): Block {
  const titles = columns.map(({ title }) => title);
  const header = layOutCells('th', titles, columns);
  const widths = columns.map(
    ({ width }) => `<col style="width:${(100 * width) / CONTENT_WIDTH}%">`,
  );
  return {
    html: `<h2>${escapeHtml(heading)}</h2><table>${widths.join('')}<thead>${header.html}</thead>`,
    height: HEADING_HEIGHT + header.height,
  };
}

/** Stands in for a table without rows. */
export function layOutEmptyTable(heading: string, message: string): Block {
  return {
    html: `<h2>${escapeHtml(heading)}</h2><p>${escapeHtml(message)}</p>`,
    height: HEADING_HEIGHT + countLines(message, CONTENT_WIDTH, CELL_CHARACTER_WIDTH) * LINE_HEIGHT,
  };
}
