import { useNavigation } from '@react-navigation/native';
import { FileDown, History, Undo2, Wallet } from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/ActionMenu';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PickerSheet } from '../../../components/PickerSheet';
import { getVisibleData, QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import {
  cancelUnpaidBills,
  getDuesSummary,
  type PeriodBalance,
} from '../../../contract/clubDues';
import type { Club } from '../../../contract/clubs';
import { useConfirmedMutation } from '../../../hooks/useConfirmedMutation';
import { useDuesExport } from '../../../hooks/club/useDuesExport';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import { useToast } from '../../../hooks/useToast';
import { getTeamName, TeamFilter } from '../TeamPickers';
import type { ClubScreenProps } from '../withClub';
import { DuesTable } from './DuesTable';

function DuesMenu({
  club,
  periods,
}: {
  club: Club;
  periods: PeriodBalance[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const { showToast } = useToast();
  const shareExport = useDuesExport(club);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const requestCancellation = useConfirmedMutation(
    cancelUnpaidBills,
    ({ canceledCount }) =>
      showToast(t('club.bill.canceled', { count: canceledCount })),
  );
  const clubId = club.id;
  const hasBills = periods.length > 0;

  function confirmCancellation(period: string): Promise<void> {
    return requestCancellation(
      { params: { clubId, period } },
      {
        title: t('club.bill.cancelTitle', { period: formatMonth(period) }),
        message: t('club.bill.cancelMessage'),
        confirmLabel: t('club.bill.cancelConfirm'),
      },
    );
  }

  return (
    <>
      <ActionMenu
        title={t('club.dues.title')}
        actions={[
          hasBills && {
            icon: FileDown,
            label: t('club.dues.export'),
            onPress: shareExport,
          },
          {
            icon: History,
            label: t('club.dues.log'),
            onPress: () => navigation.navigate('DueLog', { clubId }),
          },
          hasBills && {
            icon: Undo2,
            label: t('club.bill.cancel'),
            isDestructive: true,
            onPress: () => setIsPickerOpen(true),
          },
        ]}
      />
      {isPickerOpen && (
        <PickerSheet
          title={t('club.bill.cancel')}
          options={periods
            .map(({ period }) => ({
              value: period,
              label: formatMonth(period),
            }))
            .reverse()}
          onSelect={confirmCancellation}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function DuesScreen({ club, params }: ClubScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [teamId, setTeamId] = useState<string | null>(null);
  const query = useApiQuery(getDuesSummary, { params });
  const summary = getVisibleData(query);
  const teamName = getTeamName(club, teamId);

  return (
    <Screen
      title={t('club.dues.title')}
      subtitle={
        teamName ? t('club.dues.teamSubtitle', { team: teamName }) : club.name
      }
      isScrollable={false}
      actions={
        <>
          <TeamFilter club={club} value={teamId} onChange={setTeamId} />
          <DuesMenu club={club} periods={summary?.periods ?? []} />
        </>
      }
      footer={
        <Button
          label={t('club.bill.title')}
          onPress={() => navigation.navigate('BillForm', params)}
        />
      }
    >
      {summary && summary.periods.length > 0 ? (
        <DuesTable
          club={club}
          teamId={teamId}
          summary={summary}
          refetchSummary={query.refetch}
        />
      ) : (
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon={Wallet}
              title={t('club.dues.emptyTitle')}
              message={t('club.dues.emptyMessage')}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
