import { normalizeForSearch } from '../text';

export type ColumnRole =
  | 'departure'
  | 'return'
  | 'departureTime'
  | 'returnTime'
  | 'country'
  | 'destination'
  | 'reason'
  | 'note';

/** Columns past this index are not examined. */
export const MAX_COLUMN_COUNT = 100;

const MAX_HEADER_LENGTH = 60;

const START_PATTERN = /\b(from|start(ed)?|begin|du|debut)\b/;
const END_PATTERN = /\b(to|until|end(ed)?|au|fin|return(ed|ing)?|back|retour)\b/;
const EXIT_PATTERN = /\b(depart(ure|ed|ing)?|left|leav(e|ing)|out|outbound|exit(ed)?|sortie)\b/;
const ENTRY_PATTERN = /\b(arriv(al|ed|e|ee)|in|inbound|entry|enter(ed)?|entree)\b/;
const US_PATTERN = /\b(us|usa|u s|united states|etats unis)\b/;

const DETAIL_PATTERNS: [ColumnRole, RegExp][] = [
  ['reason', /\b(reasons?|purpose|why|raisons?|motifs?|but)\b/],
  ['note', /\b(notes?|comments?|commentaires?|remarks?|remarques?|description|details?|memo)\b/],
  ['country', /\b(country|countries|pays)\b/],
  ['destination', /\b(destinations?|where|place|location|lieu|endroit)\b/],
];

function getDirection(words: string): 'departure' | 'return' | undefined {
  // An entry into the US is a departure from Canada.
  const isUsSide = US_PATTERN.test(words) && !/\b(canada|to|for|vers|pour)\b/.test(words);
  if (/\b(return(ed|ing)?|back|retour)\b/.test(words)) return 'return';
  if (EXIT_PATTERN.test(words)) return isUsSide ? 'return' : 'departure';
  if (ENTRY_PATTERN.test(words)) return isUsSide ? 'departure' : 'return';
  if (START_PATTERN.test(words)) return 'departure';
  return END_PATTERN.test(words) ? 'return' : undefined;
}

/** Returns what an English or French column header announces. */
export function getHeaderRole(header: string): ColumnRole | undefined {
  if (header.length > MAX_HEADER_LENGTH) return undefined;
  const words = normalizeForSearch(header.replace(/([a-z])([A-Z])/g, '$1 $2')).replace(
    /[^a-z]+/g,
    ' ',
  );
  const detailRole = DETAIL_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
  const direction = getDirection(words);
  const hasDateWord = /\bdate\b/.test(words);
  if (!direction || (detailRole && !hasDateWord)) return detailRole;
  return !hasDateWord && /\b(time|heure)\b/.test(words) ? `${direction}Time` : direction;
}

export function isTripTableHeader(line: string): boolean {
  const roles = line.split(/[\t;,|]/, MAX_COLUMN_COUNT).map(getHeaderRole);
  return roles.includes('departure') && roles.includes('return') && !/\d/.test(line);
}
