import { createI18n, selectLanguage } from './createI18n';
import { en } from './en';
import { createFormatter } from './formatter';
import { fr } from './fr';

function flattenCatalog(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenCatalog(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(catalog) {
  return Object.fromEntries(
    flattenCatalog(catalog).map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]),
  );
}

test('French has the same keys and placeholders as English', () => {
  expect(getPlaceholdersByKey(fr)).toEqual(getPlaceholdersByKey(en));
});

test('French uses the singular for zero', () => {
  expect(createI18n('fr').t('common.days', { count: 0 })).toBe('0 jour');
});

test('French dates have an ordinal for the first of the month only', () => {
  const { formatDateRange } = createFormatter(createI18n('fr').t);
  expect(formatDateRange('2024-02-01', '2024-02-05')).toBe('1er – 5 févr. 2024');
});

test('French times use the 24-hour clock', () => {
  const { formatTime } = createFormatter(createI18n('fr').t);
  expect(formatTime('2024-02-01T19:05:00-05:00')).toBe('19\u00a0h\u00a005');
});

test.each([
  [['fr', 'en'], 'fr'],
  [['pa', 'fr'], 'fr'],
  [['pa'], 'en'],
])('the phone languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes)).toBe(expectedLanguage);
});
