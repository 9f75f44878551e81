/** In points. */
export interface PaperSize {
  width: number;
  height: number;
}

export const LETTER_PORTRAIT: PaperSize = { width: 612, height: 792 };
export const LETTER_LANDSCAPE: PaperSize = { width: 792, height: 612 };

export interface PrintableHtml {
  html: string;
  paperSize: PaperSize;
  /** Known from the layout. The count that Android's printer returns is an estimate. */
  pageCount: number;
}

interface PrintableHtmlOptions {
  title: string;
  paperSize: PaperSize;
  css: string;
  /** The HTML of each page, which must fit on one sheet. */
  pages: string[];
}

/** Only Android applies `@page` margins, so a page's margins are its own padding. */
const BASE_CSS = `
@page { margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body { margin: 0; }
section + section { break-before: page; }`;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Wraps each page in a `section` element that starts a new sheet. */
export function createPrintableHtml(options: PrintableHtmlOptions): PrintableHtml {
  const { title, paperSize, css, pages } = options;
  const head = `<meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${BASE_CSS}${css}</style>`;
  const body = pages.map((page) => `<section>${page}</section>`).join('');
  const html = `<!DOCTYPE html><html><head>${head}</head><body>${body}</body></html>`;
  return { html, paperSize, pageCount: pages.length };
}
