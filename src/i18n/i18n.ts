// Hermes has no Intl.PluralRules; without it i18next selects wrong plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type ParseKeys } from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import type { Language } from '../contract/users';
import type english from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export type TranslationKey = ParseKeys;

/** A translation is evaluated only when its language is first used. */
const TRANSLATION_LOADERS: Record<Language, () => Promise<unknown>> = {
  en: () => import('./locales/en'),
  tr: () => import('./locales/tr.json'),
  ko: () => import('./locales/ko.json'),
  ja: () => import('./locales/ja.json'),
  zh: () => import('./locales/zh.json'),
  de: () => import('./locales/de.json'),
  fr: () => import('./locales/fr.json'),
  es: () => import('./locales/es.json'),
  it: () => import('./locales/it.json'),
  pt: () => import('./locales/pt.json'),
  ru: () => import('./locales/ru.json'),
  id: () => import('./locales/id.json'),
};

export async function createI18n(language: Language): Promise<I18n> {
  const i18n = createInstance().use(
    resourcesToBackend((requested: Language) =>
      TRANSLATION_LOADERS[requested](),
    ),
  );
  await i18n.init({
    lng: language,
    fallbackLng: false,
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
