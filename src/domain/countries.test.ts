import { DESTINATION_CODES, getCountryName, searchDestinations } from './countries';

test.each([
  ['usa', 'US'],
  ['UK', 'GB'],
  ['cote d’ivoire', 'CI'],
  ['india', 'IN'],
  ['Allemagne', 'DE'],
])('the first match for "%s" is %s', (query, code) => {
  expect(searchDestinations(query, 'en')[0]).toBe(code);
});

test('Canada is not a destination', () => {
  expect(DESTINATION_CODES).not.toContain('CA');
});

test('a country has its everyday name', () => {
  expect(getCountryName('US', 'en')).toBe('United States');
});
