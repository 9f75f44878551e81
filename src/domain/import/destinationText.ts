import { DESTINATION_CODES, getCountryAliases } from '../countries';
import { normalizeForSearch } from '../text';

const US_STATES = `AL Alabama,AK Alaska,AZ Arizona,AR Arkansas,CA California,CO Colorado,
CT Connecticut,DE Delaware,DC Washington DC,FL Florida,GA Georgia,HI Hawaii,ID Idaho,IL Illinois,
IN Indiana,IA Iowa,KS Kansas,KY Kentucky,LA Louisiana,ME Maine,MD Maryland,MA Massachusetts,
MI Michigan,MN Minnesota,MS Mississippi,MO Missouri,MT Montana,NE Nebraska,NV Nevada,
NH New Hampshire,NJ New Jersey,NM New Mexico,NY New York,NC North Carolina,ND North Dakota,OH Ohio,
OK Oklahoma,OR Oregon,PA Pennsylvania,RI Rhode Island,SC South Carolina,SD South Dakota,
TN Tennessee,TX Texas,UT Utah,VT Vermont,VA Virginia,WA Washington,WV West Virginia,WI Wisconsin,
WY Wyoming`;

const EXTRA_ALIASES: Record<string, string[] | undefined> = {
  GB: ['England', 'Scotland', 'Wales', 'Angleterre', 'Écosse'],
  US: ['É.-U.', 'Floride', 'Californie'],
};

function toLookupKey(text: string): string {
  return normalizeForSearch(text).replace(/[^a-z0-9]/g, '');
}

/** A name that several countries share maps to null. */
function createCountryIndex(): Map<string, string | null> {
  const codeByName = new Map<string, string | null>();
  for (const code of DESTINATION_CODES) {
    const names = [code, ...getCountryAliases(code), ...(EXTRA_ALIASES[code] ?? [])];
    for (const key of new Set(names.map(toLookupKey))) {
      codeByName.set(key, codeByName.has(key) ? null : code);
    }
  }
  return codeByName.set('ca', null);
}

let countryIndex: Map<string, string | null> | undefined;

const STATE_KEYS = new Set(
  US_STATES.split(/,\s*/).flatMap((state) => [state.slice(0, 2), state.slice(3)].map(toLookupKey)),
);

function findDestinationCode(text: string, isCountryColumn: boolean): string | null {
  countryIndex ??= createCountryIndex();
  const key = toLookupKey(text);
  const countryCode = countryIndex.get(key);
  if (!STATE_KEYS.has(key)) return countryCode ?? null;
  if (countryCode === undefined) return 'US';
  return isCountryColumn ? countryCode : null;
}

/**
 * Returns the country code for a country or US state, alone or after one comma ("Buffalo, NY").
 * A text that can be either, such as "Georgia" or "IN", is a country only if `isCountryColumn`.
 */
export function parseDestination(text: string, isCountryColumn: boolean): string | null {
  const wholeMatch = findDestinationCode(text, isCountryColumn);
  const [city = '', region, ...otherParts] = text.split(',');
  if (wholeMatch !== null || region === undefined || otherParts.length > 0) return wholeMatch;

  const code = findDestinationCode(region, false);
  // "France, Italy" names two destinations.
  return (findDestinationCode(city, false) ?? code) === code ? code : null;
}
