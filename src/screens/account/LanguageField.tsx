import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/SelectField';
import { LANGUAGES, type Language } from '../../contract/users';
import { useUser } from '../../hooks/useAccount';
import { usePreference } from '../../hooks/useAppStores';
import { LANGUAGE_NAMES } from '../../i18n/languages';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

export function LanguageField(): ReactElement {
  const { t } = useTranslation();
  const { editProfile } = useUser();
  const [language, setLanguage] = usePreference('language');

  function changeLanguage(nextLanguage: Language): void {
    setLanguage(nextLanguage);
    editProfile({ language: nextLanguage });
  }

  return (
    <SelectField
      label={t('account.language')}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage}
    />
  );
}
