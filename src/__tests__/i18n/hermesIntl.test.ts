import { createFormatters } from '../../i18n/formatters';
import { selectLanguage } from '../../i18n/languages';

const HERMES_INTL_MEMBERS = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

let createI18n: typeof import('../../i18n/i18n').createI18n;

beforeAll(async () => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) {
      Reflect.deleteProperty(Intl, name);
    }
  }
  ({ createI18n } = await import('../../i18n/i18n'));
});

test.each([
  [1, '1 стрела'],
  [3, '3 стрелы'],
  [12, '12 стрел'],
  [21, '21 стрела'],
])('a count of %i has its Russian plural form', async (count, expectedText) => {
  const { t } = await createI18n('ru');

  expect(t('archery.arrowCount', { count })).toBe(expectedText);
});

test('a German average has a decimal comma', async () => {
  const { t } = await createI18n('de');

  expect(createFormatters('de', t).formatNumber(46 / 6, 2)).toBe('7,67');
});

test('a Korean date is in year, month, day order', async () => {
  const { t } = await createI18n('ko');

  expect(createFormatters('ko', t).formatDate('2026-01-31')).toBe(
    '2026년 1월 31일',
  );
});

test('only the language in use is loaded', async () => {
  const i18n = await createI18n('tr');

  expect(Object.keys(i18n.store.data)).toEqual(['tr']);
});

test.each([
  [['sv-SE', 'zh-Hans-CN', 'en-US'], 'zh'],
  [['sv-SE'], 'en'],
])('device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(selectLanguage(languageTags)).toBe(expectedLanguage);
});
