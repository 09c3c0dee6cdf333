import { LANGUAGES } from '../../contract/users';
import english from '../../i18n/locales/en';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function flattenStrings(tree: object, prefix = ''): [string, string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenStrings(value, `${prefix}${name}.`),
  );
}

/** A plural form may write its number as a word, so `count` is optional. */
function listPlaceholders(key: string, text: string) {
  const placeholders = [...new Set(text.match(/{{.+?}}/g))].sort();
  return key.endsWith('_one')
    ? placeholders.filter(placeholder => !placeholder.startsWith('{{count'))
    : placeholders;
}

const englishStrings = new Map(flattenStrings(english));

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  '%s',
  language => {
    const strings = flattenStrings(
      jest.requireActual(`../../i18n/locales/${language}.json`),
    );

    test("has every English key, in each of the language's plural forms, and no other", () => {
      const { pluralCategories } = new Intl.PluralRules(
        language,
      ).resolvedOptions();
      const expectedKeys = [...englishStrings.keys()].flatMap(key =>
        pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      );

      expect(strings.map(([key]) => key).sort()).toEqual(
        [...new Set(expectedKeys)].sort(),
      );
    });

    test('has the same placeholders as English', () => {
      const mismatchedStrings = strings.filter(([key, text]) => {
        const englishText =
          englishStrings.get(key) ??
          englishStrings.get(key.replace(PLURAL_SUFFIX, '_other')) ??
          '';
        return (
          listPlaceholders(key, text).join() !==
          listPlaceholders(key, englishText).join()
        );
      });

      expect(mismatchedStrings).toEqual([]);
    });

    test('has no empty string', () => {
      expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
    });
  },
);
