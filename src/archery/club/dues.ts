import { sumBy } from '../arithmetic';

/** Amounts are in minor units, and `paidAmount` is between 0 and `amount`. */
export interface Balance {
  amount: number;
  paidAmount: number;
}

export interface Due extends Balance {
  /** YYYY-MM. */
  period: string;
  /** The changes already applied, so that none is applied twice. */
  changeIds: string[];
}

export const DUE_CHANGE_KINDS = [
  'setAmount',
  'addPayment',
  'markPaid',
  'markUnpaid',
] as const;

/**
 * `amount` is the new bill for `setAmount` and the payment for `addPayment`. For `markPaid` it is
 * the bill that the admin saw, and for `markUnpaid` the payments that the admin saw, so that a
 * change queued offline neither settles a later bill nor erases a later payment.
 */
export interface DueChange {
  id: string;
  kind: (typeof DUE_CHANGE_KINDS)[number];
  amount: number;
}

export type DueStatus = 'paid' | 'partPaid' | 'unpaid';

export function getOwedAmount({ amount, paidAmount }: Balance): number {
  return amount - paidAmount;
}

export function getDueStatus(balance: Balance): DueStatus {
  if (getOwedAmount(balance) === 0) return 'paid';
  return balance.paidAmount > 0 ? 'partPaid' : 'unpaid';
}

export function sumBalances(balances: Balance[]): Balance {
  return {
    amount: sumBy(balances, balance => balance.amount),
    paidAmount: sumBy(balances, balance => balance.paidAmount),
  };
}

export function createEmptyDue(period: string): Due {
  return { period, amount: 0, paidAmount: 0, changeIds: [] };
}

function getChangedBalance(
  { amount, paidAmount }: Balance,
  change: Omit<DueChange, 'id'>,
): Balance {
  switch (change.kind) {
    case 'setAmount':
      return { amount: change.amount, paidAmount };
    case 'addPayment':
      return { amount, paidAmount: paidAmount + change.amount };
    case 'markPaid':
      return { amount, paidAmount: Math.max(paidAmount, change.amount) };
    case 'markUnpaid':
      return { amount, paidAmount: Math.max(paidAmount - change.amount, 0) };
  }
}

/** False if payments would exceed the bill. */
export function isValidChange(
  balance: Balance,
  change: Omit<DueChange, 'id'>,
): boolean {
  return getOwedAmount(getChangedBalance(balance, change)) >= 0;
}

/** Returns `due` itself if it already has the change, and null for an invalid change. */
export function applyDueChange(due: Due, change: DueChange): Due | null {
  if (due.changeIds.includes(change.id)) return due;
  if (!isValidChange(due, change)) return null;
  return {
    ...due,
    ...getChangedBalance(due, change),
    changeIds: [...due.changeIds, change.id],
  };
}
