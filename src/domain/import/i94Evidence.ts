import { normalizeWords } from './headerRoles';
import type { I94Record } from './scanI94';
import { SAMPLE_ROW_COUNT } from './splitTable';
import type { ImportRow } from './types';

/** The site's name, or its column headers in any order. */
const I94_HEADING_PATTERN =
  /\bi-?94\b|\bcbp\b|\brow(\W+(date|type|location)){2}|\b((date|type|location)\W+){2}row\b|\b(date|type|location)\W+row\W+(date|type|location)\b/i;
const RETURN_PATTERN = /^(return(ed)?|back|retour)\b/;
const CANADA_SIDE_PATTERN = /\b(from|in|to|du|au) canada\b/;
/** A CBP port code. Canadian airport codes start with Y. */
const PORT_CODE_PATTERN = /^(?!usa|can|y)[a-z\d]{3}$|^unavailable$/;
const CANADIAN_AIRPORT_PATTERN = /^y[a-z]{2}$/;

/**
 * True if the text shows that "Arrival" means an arrival in the US. A personal log has the same
 * two words with the opposite meaning, so reading it as an I-94 would invert every trip.
 */
export function hasI94Evidence(
  lines: string[],
  records: I94Record[],
  otherRows: ImportRow[],
): boolean {
  const locations = records.map(({ location }) => location);
  const hasCanadaSideWording =
    locations.some((location) => CANADA_SIDE_PATTERN.test(location)) ||
    otherRows.some(({ sourceText }) => RETURN_PATTERN.test(normalizeWords(sourceText)));
  if (hasCanadaSideWording) return false;
  if (I94_HEADING_PATTERN.test(lines.slice(0, SAMPLE_ROW_COUNT).join(' '))) return true;

  const portCount = locations.filter((location) => PORT_CODE_PATTERN.test(location)).length;
  return (
    portCount * 2 > locations.length &&
    !locations.some((location) => CANADIAN_AIRPORT_PATTERN.test(location))
  );
}
