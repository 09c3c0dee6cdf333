import { History } from '../../../icons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { listDueLog } from '../../../contract/clubDues';
import { useAmountFormat } from '../../../hooks/club/useMoney';
import { usePagedQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../i18n/archeryLabels';
import type { ClubScreenProps } from '../withClub';

/** The changes to one member's dues, or without `memberId` to everyone's. */
export function DueLogScreen({
  club,
  params: { clubId, memberId },
}: ClubScreenProps<{ memberId?: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatMonth } = useFormat();
  const formatAmount = useAmountFormat(club.currency);
  const query = usePagedQuery(listDueLog, {
    params: { clubId },
    query: { memberId },
  });

  return (
    <Screen
      title={t('club.dues.log')}
      subtitle={club.name}
      isScrollable={false}
    >
      <PagedList
        query={query}
        keyExtractor={entry => String(entry.id)}
        emptyState={
          <EmptyState icon={History} title={t('club.dues.emptyTitle')} />
        }
        renderItem={({ item: entry }) => (
          <ListRow
            title={t(`club.dues.logKinds.${entry.kind}`)}
            subtitle={[
              joinDetails(
                entry.memberName ?? t('club.deletedMember'),
                formatMonth(entry.period),
              ),
              t('club.dues.logAuthor', {
                name: entry.actorName ?? t('club.deletedMember'),
                date: formatDate(entry.createdAt),
                time: formatTime(entry.createdAt),
              }),
            ].join('\n')}
            trailing={
              <AppText variant="heading">{formatAmount(entry.amount)}</AppText>
            }
          />
        )}
      />
    </Screen>
  );
}
