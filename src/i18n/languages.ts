import { LANGUAGES, type Language } from '../contract/users';

/** Each language's own name, which is never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  tr: 'Türkçe',
  ko: '한국어',
  ja: '日本語',
  zh: '简体中文',
  de: 'Deutsch',
  fr: 'Français',
  es: 'Español',
  it: 'Italiano',
  pt: 'Português',
  ru: 'Русский',
  id: 'Bahasa Indonesia',
};

function matchesLanguage(languageTag: string, language: string): boolean {
  return languageTag.split('-')[0] === language;
}

/** The first supported language among the device's BCP 47 tags. */
export function selectLanguage(languageTags: string[]): Language {
  return (
    languageTags.flatMap(tag =>
      LANGUAGES.filter(language => matchesLanguage(tag, language)),
    )[0] ?? 'en'
  );
}

/** Keeps the device's region, which decides the order of day and month. */
export function selectLocale(language: string, languageTags: string[]): string {
  return languageTags.find(tag => matchesLanguage(tag, language)) ?? language;
}
