import { CircleAlert } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import {
  getVisibleData,
  QueryPlaceholder,
} from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';

interface Props<Data> {
  query: Parameters<typeof getVisibleData<Data>>[0];
  children(data: Data): ReactElement;
}

/** For a screen whose header depends on its data. */
export function ScreenLoader<Data>({
  query,
  children,
}: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const data = getVisibleData(query);
  return data === undefined ? (
    <Screen title={t('competition.title')}>
      <QueryPlaceholder query={query} />
    </Screen>
  ) : (
    children(data)
  );
}

export function MissingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('competition.title')}>
      <EmptyState icon={CircleAlert} title={t('errors.notFound')} />
    </Screen>
  );
}
