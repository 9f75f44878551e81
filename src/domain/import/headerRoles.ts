import { normalizeForSearch } from '../text';
import { parseDestination } from './destinationText';

export type ColumnRole =
  | 'departure'
  | 'return'
  | 'departureTime'
  | 'returnTime'
  // An arrival in, or a departure from, a country other than Canada and the US.
  | 'foreignCrossing'
  // A date that is not a crossing, such as that of a booking.
  | 'administrativeDate'
  | 'country'
  | 'destination'
  | 'reason'
  | 'note';

/** Columns past this index are not examined. */
export const MAX_COLUMN_COUNT = 100;

const MAX_HEADER_LENGTH = 60;

const START_PATTERN = /\b(from|start(ed)?|begin|du|debut)\b/;
const END_PATTERN = /\b(to|until|end(ed)?|au|fin|home)\b/;
const EXIT_PATTERN = /\b(depart(ure|ed|ing)?|left|leav(e|ing)|out|outbound|exit(ed)?|sortie)\b/;
const ENTRY_PATTERN = /\b(arriv(al|ed|e|ee)|in|inbound|entry|enter(ed)?|entree)\b/;
const US_PATTERN = /\b(us|usa|u s|united states|etats unis)\b/;

const RETURN_PATTERN = /\b(return(ed|ing)?|back|retour)\b/;
const ADMINISTRATIVE_PATTERN =
  /\b(book(ed|ing)|purchased?|paid|payment|invoiced?|expir\w+|issued?|visa|passport|created|updated|modified|added|logged|recorded|submitted|exported|checked|approved|timestamp|birth|reserv\w+|achat|paiement|factur\w+|creation|modifi\w+|mise a jour|naissance)\b/;
/** Group 1 or 2 is the location in "Arrived in India" or "Left India". */
const CROSSING_LOCATION_PATTERN =
  /\b(?:arriv\w+|entry|entered|entree)(?: date)?(?: (?:in|into|at|a|au|en))? (\w{3}.*?)(?: date| on)?$|\b(?:left|depart\w*|exit\w*)(?: date)?(?: (?:from|de|du))? (\w{3}.*?)(?: date| on)?$/;

const DETAIL_PATTERNS: [ColumnRole, RegExp][] = [
  ['reason', /\b(reasons?|purpose|why|raisons?|motifs?|but)\b/],
  ['note', /\b(notes?|comments?|commentaires?|remarks?|remarques?|description|details?|memo)\b/],
  ['country', /\b(country|countries|pays)\b/],
  ['destination', /\b(destinations?|where|place|location|lieu|endroit)\b/],
];

/** Returns the words of `text` in lower case, without accents, digits or punctuation. */
export function normalizeWords(text: string): string {
  return normalizeForSearch(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z]+/g, ' ')
    .trim();
}

function isForeignCrossing(words: string): boolean {
  const match = CROSSING_LOCATION_PATTERN.exec(words);
  const location = match?.[1] ?? match?.[2];
  if (location === undefined || RETURN_PATTERN.test(words)) return false;
  if (/\b(abroad|at destination|a destination)\b/.test(words)) return true;
  return !US_PATTERN.test(words) && parseDestination(location, true) !== null;
}

function getDirection(words: string): 'departure' | 'return' | undefined {
  // An entry into the US is a departure from Canada.
  const isUsSide = US_PATTERN.test(words) && !/\b(canada|to|for|vers|pour)\b/.test(words);
  if (RETURN_PATTERN.test(words)) return 'return';
  if (EXIT_PATTERN.test(words)) return isUsSide ? 'return' : 'departure';
  if (ENTRY_PATTERN.test(words)) return isUsSide ? 'departure' : 'return';
  if (START_PATTERN.test(words)) return 'departure';
  return END_PATTERN.test(words) ? 'return' : undefined;
}

/** Returns what an English or French column header announces. */
export function getHeaderRole(header: string): ColumnRole | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const words = normalizeWords(header);
  const detailRole = DETAIL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  const direction = getDirection(words);
  if (isForeignCrossing(words)) return 'foreignCrossing';
  const namesCrossing =
    RETURN_PATTERN.test(words) || EXIT_PATTERN.test(words) || /\barriv/.test(words);
  if (!detailRole && !namesCrossing && ADMINISTRATIVE_PATTERN.test(words))
    return 'administrativeDate';
  const hasDateWord = /\bdate\b/.test(words);
  if (!direction || (detailRole && !hasDateWord)) return detailRole;
  return !hasDateWord && /\b(time|heure)\b/.test(words) ? `${direction}Time` : direction;
}

/** True for "Returned" or "Came home", and false for "Arrival" or "To", which can be anywhere. */
export function isExplicitReturn(header: string): boolean {
  const words = normalizeWords(header);
  const namesSide = /\b(home|canada)\b/.test(words) || US_PATTERN.test(words);
  return getHeaderRole(header) === 'return' && (namesSide || RETURN_PATTERN.test(words));
}

export function isTripTableHeader(line: string): boolean {
  const roles = line.split(/[\t;,|]/, MAX_COLUMN_COUNT).map(getHeaderRole);
  return roles.includes('departure') && roles.includes('return') && !/\d/.test(line);
}
