import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonName } from '../../components/people/PersonName';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { getProfile } from '../../contract/people';
import { useApiQuery } from '../../hooks/useApiQuery';

export function PersonScreen({
  route,
}: StaticScreenProps<{ userId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(getProfile, {
    params: { id: route.params.userId },
  });
  return (
    <Screen title={t('common.tabs.Profile')}>
      <QueryView query={query}>
        {({ person }) => <PersonName person={person} isLarge />}
      </QueryView>
    </Screen>
  );
}
