// Lengths are in CSS pixels. A Letter page is 816 × 1056 on Android and 765 × 990 on iOS, which
// prints a pixel as 0.8 points. The layout is planned for the smaller page.

export const CONTENT_WIDTH = 675;
/** The page's height without its padding and running header, less a reserve for rounding. */
export const CONTENT_HEIGHT = 860;

export const FONT_SIZE = 11;
export const LINE_HEIGHT = 15;
export const CELL_PADDING = 4;
/** The vertical padding and the border of a table row. */
export const ROW_SPACING = 7;
export const HEADING_HEIGHT = 44;
export const SUMMARY_HEIGHT = 165;
export const DISCLAIMER_HEIGHT = 150;

export const REPORT_CSS = `
body { font: ${FONT_SIZE}px/${LINE_HEIGHT}px Helvetica, Roboto, Arial, sans-serif; color: #1d1a22; }
section { padding: 40px 45px 0; }
header { display: flex; justify-content: space-between; gap: 24px; height: 30px; }
header span { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
header span + span { flex: none; }
header, .muted { color: #5f5a68; }
h1, h2, p { margin: 0; }
h1 { font-size: 24px; line-height: 34px; }
h2 { padding: 20px 0 6px; font-size: 14px; line-height: 18px; color: #6a14a8; }
p + p { margin-top: 4px; }
.total { margin-top: 14px; padding: 12px 16px; border: 1px solid #6a14a8; border-radius: 8px; }
.total .figure { font-size: 28px; line-height: 34px; font-weight: bold; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tbody { break-inside: avoid; border-bottom: 1px solid #dcd7e2; }
th, td { padding: 3px ${CELL_PADDING}px; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
th { background: #f1ebf8; vertical-align: bottom; }
.number { text-align: right; }
.detail { padding-top: 0; color: #5f5a68; }
.sum { font-weight: bold; }`;
