import { SearchX, Users } from '../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';

/** The empty state of a list of members. */
export function NoMembers({ isSearch }: { isSearch: boolean }): ReactElement {
  const { t } = useTranslation();
  return isSearch ? (
    <EmptyState icon={SearchX} title={t('common.noMatches')} />
  ) : (
    <EmptyState
      icon={Users}
      title={t('club.members.emptyTitle')}
      message={t('club.members.emptyMessage')}
    />
  );
}
