import { CONTENT_HEIGHT } from './reportStyle';
import { layOutRow, layOutTableStart, type Block, type Table } from './tableLayout';

/**
 * Returns the HTML of each page. The WebView of iOS neither repeats a table's header nor keeps a
 * row on one page, so each page gets its own table with the rows that fit.
 */
export function splitIntoPages(
  parts: (Block | Table)[],
  getContinuedHeading: (heading: string) => string,
): string[] {
  const pages: string[] = [];
  let page: Block = { html: '', height: 0 };

  const hasSpace = (height: number) => page.height + height <= CONTENT_HEIGHT;

  function startPage(): void {
    pages.push(page.html);
    page = { html: '', height: 0 };
  }

  function appendBlock({ html, height }: Block): void {
    page.html += html;
    page.height += height;
  }

  function appendTable(table: Table): void {
    const start = layOutTableStart(table.heading, table);
    const continuation = layOutTableStart(getContinuedHeading(table.heading), table);
    table.rows.forEach((tableRow, index) => {
      const row = layOutRow(tableRow, table);
      if (index === 0) {
        if (!hasSpace(start.height + row.height)) startPage();
        appendBlock(start);
      } else if (!hasSpace(row.height)) {
        page.html += '</table>';
        startPage();
        appendBlock(continuation);
      }
      appendBlock(row);
    });
    page.html += '</table>';
  }

  for (const part of parts) {
    if ('rows' in part) {
      appendTable(part);
    } else {
      if (!hasSpace(part.height)) startPage();
      appendBlock(part);
    }
  }
  return [...pages, page.html];
}
