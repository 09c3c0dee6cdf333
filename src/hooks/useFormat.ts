import { useTranslation } from 'react-i18next';
import { createFormatters, type Formatters } from '../i18n/formatters';
import { selectLocale } from '../i18n/languages';
import { useServices } from '../services/services';

const formattersByLanguage: Record<string, Formatters> = {};

/** Formats in the app's language, unless another loaded one is given. */
export function useFormat(otherLanguage?: string): Formatters {
  const { i18n } = useTranslation();
  const { device } = useServices();
  const language = otherLanguage ?? i18n.language;
  return (formattersByLanguage[language] ??= createFormatters(
    selectLocale(language, device.getLanguageTags()),
    i18n.getFixedT(language),
  ));
}
