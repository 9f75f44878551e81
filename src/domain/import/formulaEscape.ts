/**
 * The cells that the export prefixes with an apostrophe, so that a spreadsheet keeps them as text.
 * It includes cells that already have the prefix, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
