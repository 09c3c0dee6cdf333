import { useNavigation } from '@react-navigation/native';
import {
  Banknote,
  Check,
  History,
  Pencil,
  Undo2,
  Wallet,
} from '../../../icons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getDueStatus,
  getOwedAmount,
  type Due,
} from '../../../archery/club/dues';
import type { Currency } from '../../../archery/club/money';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { getMemberDues } from '../../../contract/clubDues';
import { useDueChanges } from '../../../hooks/club/useDueChanges';
import { useAmountFormat } from '../../../hooks/club/useMoney';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useFormat } from '../../../hooks/useFormat';
import type { ClubScreenProps } from '../withClub';
import { AmountSheet, type AmountEdit } from './AmountSheet';
import { BalanceCard } from './BalanceCard';

const STATUS_TONES = {
  paid: 'success',
  partPaid: 'warning',
  unpaid: 'error',
} as const;

interface DueRowProps {
  due: Due;
  currency: Currency;
  onPress?(): void;
}

function DueRow({ due, currency, onPress }: DueRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const formatAmount = useAmountFormat(currency);
  const status = getDueStatus(due);
  return (
    <ListRow
      title={formatMonth(due.period)}
      subtitle={t('club.dues.paidOf', {
        paid: formatAmount(due.paidAmount),
        amount: formatAmount(due.amount),
      })}
      trailing={
        due.amount === 0 ? (
          <Badge label={t('club.dues.waived')} />
        ) : (
          <Badge
            tone={STATUS_TONES[status]}
            label={t(`club.dues.statuses.${status}`)}
          />
        )
      }
      onPress={onPress}
    />
  );
}

export function MemberDuesScreen({
  club,
  params,
}: ClubScreenProps<{ memberId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const query = useApiQuery(getMemberDues, { params });
  const changes = useDueChanges(club, query.dataUpdatedAt);
  const [edit, setEdit] = useState<AmountEdit | null>(null);
  const dues = query.data ? changes.applyPendingChanges(query.data).dues : [];
  const { memberId } = params;
  const { currency } = club;
  const isAdmin = club.role === 'admin';

  function listActions(due: Due): (MenuAction | false)[] {
    const isOwed = getOwedAmount(due) > 0;
    return [
      isOwed && {
        icon: Check,
        label: t('club.dues.markPaid'),
        onPress: () => changes.markPaid(memberId, due),
      },
      isOwed && {
        icon: Banknote,
        label: t('club.dues.addPayment'),
        onPress: () => setEdit({ kind: 'addPayment', due }),
      },
      {
        icon: Pencil,
        label: t('club.dues.setAmount'),
        onPress: () => setEdit({ kind: 'setAmount', due }),
      },
      due.paidAmount > 0 && {
        icon: Undo2,
        label: t('club.dues.markUnpaid'),
        isDestructive: true,
        onPress: () => changes.markUnpaid(memberId, due),
      },
    ];
  }

  return (
    <Screen
      title={t('club.dues.title')}
      subtitle={query.data && (query.data.name ?? t('club.deletedMember'))}
      isScrollable={false}
      actions={
        <IconButton
          icon={History}
          label={t('club.dues.log')}
          onPress={() => navigation.navigate('DueLog', params)}
        />
      }
      footer={
        isAdmin &&
        query.data && (
          <Button
            variant="secondary"
            label={t('club.dues.addBill')}
            onPress={() => setEdit({ kind: 'setAmount' })}
          />
        )
      }
    >
      <QueryView query={query}>
        {() => (
          <List
            data={dues}
            keyExtractor={due => due.period}
            header={<BalanceCard balances={dues} currency={currency} />}
            emptyState={
              <EmptyState icon={Wallet} title={t('club.dues.emptyTitle')} />
            }
            renderItem={({ item: due }) =>
              isAdmin ? (
                <ActionMenu
                  title={formatMonth(due.period)}
                  actions={listActions(due)}
                  renderTrigger={openMenu => (
                    <DueRow due={due} currency={currency} onPress={openMenu} />
                  )}
                />
              ) : (
                <DueRow due={due} currency={currency} />
              )
            }
          />
        )}
      </QueryView>
      {edit && (
        <AmountSheet
          {...edit}
          currency={currency}
          billedPeriods={dues.map(due => due.period)}
          onSave={(period, amount) =>
            changes.enqueueChange(memberId, period, { kind: edit.kind, amount })
          }
          onClose={() => setEdit(null)}
        />
      )}
    </Screen>
  );
}
