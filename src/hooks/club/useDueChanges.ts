import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import {
  applyDueChange,
  createEmptyDue,
  getOwedAmount,
  type Due,
  type DueChange,
} from '../../archery/club/dues';
import {
  changeDue,
  type DuesQuery,
  type MemberDues,
} from '../../contract/clubDues';
import type { Club } from '../../contract/clubs';
import type { RouteInput } from '../../contract/route';
import { useAccount } from '../useAccount';
import { useConfirmation } from '../useConfirmation';
import { usePendingWrites } from '../usePendingWrites';
import { useAmountFormat } from './useMoney';

export interface DueChanges {
  pendingCount: number;
  applyPendingChanges(member: MemberDues): MemberDues;
  enqueueChange(
    memberId: string,
    period: string,
    change: Omit<DueChange, 'id'>,
  ): void;
  markPaid(memberId: string, due: Due): void;
  /** Asks first, because it clears the recorded payments. */
  markUnpaid(memberId: string, due: Due): Promise<void>;
}

function applyWrite(
  member: MemberDues,
  { params: { period }, body }: RouteInput<typeof changeDue>,
): MemberDues {
  const due =
    member.dues.find(candidate => candidate.period === period) ??
    createEmptyDue(period);
  const changedDue = applyDueChange(due, body);
  if (!changedDue) {
    return member;
  }
  return {
    ...member,
    dues: [...member.dues.filter(other => other !== due), changedDue].sort(
      (first, second) => second.period.localeCompare(first.period),
    ),
    owedAmount:
      member.owedAmount + getOwedAmount(changedDue) - getOwedAmount(due),
  };
}

/** Changes dues through the outbox. `dataUpdatedAt` and `periodRange` are those of the query on screen. */
export function useDueChanges(
  club: Club,
  dataUpdatedAt: number,
  periodRange?: Pick<DuesQuery, 'from' | 'to'>,
): DueChanges {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const requestConfirmation = useConfirmation();
  const formatAmount = useAmountFormat(club.currency);
  const pendingWrites = usePendingWrites(changeDue, dataUpdatedAt).filter(
    write => write.params.clubId === club.id,
  );
  const visibleWrites = pendingWrites.filter(
    ({ params: { period } }) =>
      !periodRange || (period >= periodRange.from && period <= periodRange.to),
  );

  function enqueueChange(
    memberId: string,
    period: string,
    change: Omit<DueChange, 'id'>,
  ): void {
    outbox.enqueueWrite(
      changeDue,
      {
        params: { clubId: club.id, memberId, period },
        body: { ...change, id: createUuid() },
      },
      'club.dues.write',
    );
  }

  return {
    pendingCount: pendingWrites.length,
    applyPendingChanges: member =>
      visibleWrites
        .filter(write => write.params.memberId === member.id)
        .reduce(applyWrite, member),
    enqueueChange,
    markPaid: (memberId, { period, amount }) =>
      enqueueChange(memberId, period, { kind: 'markPaid', amount }),
    async markUnpaid(memberId, { period, paidAmount }) {
      const isConfirmed = await requestConfirmation({
        title: t('club.dues.markUnpaidTitle'),
        message: t('club.dues.markUnpaidMessage', {
          amount: formatAmount(paidAmount),
        }),
        confirmLabel: t('club.dues.markUnpaid'),
      });
      if (isConfirmed) {
        enqueueChange(memberId, period, {
          kind: 'markUnpaid',
          amount: paidAmount,
        });
      }
    },
  };
}
