import english from 'i18n-iso-countries/langs/en.json';
import french from 'i18n-iso-countries/langs/fr.json';

import { normalizeForSearch } from './text';

type NamesByCode = Record<string, string | string[] | undefined>;

const ISO_NAMES: Record<string, NamesByCode | undefined> = {
  en: english.countries,
  fr: french.countries,
};

/** Everyday names for the countries whose first ISO name is a formal one. */
const SHORT_NAMES: Record<string, NamesByCode | undefined> = {
  en: {
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
  },
  fr: { US: 'États-Unis' },
};

/** Every country that a trip out of Canada can go to. */
export const DESTINATION_CODES = Object.keys(english.countries).filter((code) => code !== 'CA');

function getNames(code: string, language: string): string[] {
  return [SHORT_NAMES[language]?.[code] ?? [], ISO_NAMES[language]?.[code] ?? []].flat();
}

/** Returns `code` itself for a code that ISO 3166 does not list. */
export function getCountryName(code: string, language: string): string {
  return getNames(code, language)[0] ?? code;
}

/** Returns the normalized names and abbreviations of `code` in every supported language. */
export function getCountryAliases(code: string): string[] {
  return Object.keys(ISO_NAMES).flatMap((language) =>
    getNames(code, language).map(normalizeForSearch),
  );
}

/** Returns exact matches, then names that start with `query`, then the rest, each from A to Z. */
export function searchDestinations(query: string, language: string): string[] {
  const normalizedQuery = normalizeForSearch(query);
  return DESTINATION_CODES.flatMap((code) => {
    const aliases = getCountryAliases(code);
    if (!aliases.some((alias) => alias.includes(normalizedQuery))) return [];
    const name = normalizeForSearch(getCountryName(code, language));
    const matchKinds = [aliases.includes(normalizedQuery), name.startsWith(normalizedQuery), true];
    return { code, sortKey: `${matchKinds.indexOf(true)}${name}` };
  })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ code }) => code);
}
