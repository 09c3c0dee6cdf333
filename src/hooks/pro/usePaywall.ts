import {
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ApiError, isPermanentError } from '../../api/apiError';
import type { ProPlan } from '../../contract/billing';
import type { BillingStatus } from '../../services/billing';
import { useServices } from '../../services/services';
import { redeemTransaction } from '../../stores/purchases';
import { useAccount } from '../useAccount';
import { useErrorText } from '../useErrorText';

type StoreAction = ProPlan | 'restore';
type Notice = 'pending' | 'unconfirmed' | 'nothingToRestore';

export interface PaywallFlow {
  statusQuery: UseQueryResult<BillingStatus>;
  pendingAction: StoreAction | null;
  /** How the last action ended, if it neither unlocked Pro nor was canceled. */
  outcome: { message: string; tone: 'muted' | 'error' } | null;
  startAction(action: StoreAction): void;
}

export function usePaywall(): PaywallFlow {
  const { t } = useTranslation();
  const { billing } = useServices();
  const account = useAccount();
  const getErrorText = useErrorText();
  const statusQuery = useQuery({
    queryKey: ['billingStatus'],
    queryFn: () => billing.getStatus(),
  });

  async function purchasePlan(plan: ProPlan): Promise<Notice | null> {
    const result = await billing.purchase(plan, account.userId);
    if (result === 'canceled') {
      return null;
    }
    if (result === 'pending') {
      return 'pending';
    }
    try {
      await redeemTransaction(account, billing, result);
      return null;
    } catch (error) {
      if (isPermanentError(error)) {
        throw error;
      }
      // The transaction stays unfinished, so the purchase sync sends it again.
      return 'unconfirmed';
    }
  }

  async function restorePurchases(): Promise<Notice | null> {
    const transactions = await billing.restore();
    if (transactions === 'canceled') {
      return null;
    }
    for (const transaction of transactions) {
      await redeemTransaction(account, billing, transaction);
    }
    // Pro that was bought on another device has no transaction here.
    await account.userStore.getState().refreshUser();
    return account.userStore.getState().user.isPro ? null : 'nothingToRestore';
  }

  const action = useMutation({
    mutationFn: (requested: StoreAction) =>
      requested === 'restore' ? restorePurchases() : purchasePlan(requested),
  });

  function getOutcome(): PaywallFlow['outcome'] {
    const { error, data: notice } = action;
    if (error) {
      const message =
        error instanceof ApiError
          ? getErrorText(error)
          : t('pro.errors.storeFailed');
      return { message, tone: 'error' };
    }
    return notice
      ? { message: t(`pro.notices.${notice}`), tone: 'muted' }
      : null;
  }

  return {
    statusQuery,
    pendingAction: action.isPending ? action.variables : null,
    outcome: getOutcome(),
    startAction: action.mutate,
  };
}
