import { v5 as deriveUuid } from 'uuid';
import {
  PRO_PRODUCT_IDS,
  type ProPlan,
  type Receipt,
} from '../src/contract/billing';
import type {
  Billing,
  ProOffer,
  StoreTransaction,
} from '../src/services/billing';
import type { Dialogs } from '../src/services/dialogs';
import type { KeyValueStorage } from '../src/services/storage';

const OFFERS: ProOffer[] = [
  { plan: 'yearly', displayPrice: '£29.99' },
  { plan: 'monthly', displayPrice: '£3.99' },
];
const PLAN_DAYS: Record<ProPlan, number> = { yearly: 365, monthly: 30 };
const DAY_MS = 86_400_000;

/** An unsigned App Store transaction, which only the development server accepts. */
export function createTestReceipt(plan: ProPlan, userId: string): Receipt {
  const purchaseDate = Date.now();
  const token = JSON.stringify({
    environment: 'Development',
    // Stable for a buyer but, like a store's, not their id: the purchase outlives the account.
    originalTransactionId: deriveUuid('subscription', userId),
    productId: PRO_PRODUCT_IDS[plan],
    appAccountToken: userId,
    purchaseDate,
    signedDate: purchaseDate,
    expiresDate: purchaseDate + PLAN_DAYS[plan] * DAY_MS,
  });
  return { store: 'appStore', token };
}

/** A store that charges nothing. `storage` stands for the store account, which every app account on the device shares. */
export function createStandInBilling(
  storage: KeyValueStorage,
  dialogs: Dialogs,
): Billing {
  async function readTransactions(
    key: 'current' | 'unfinished',
  ): Promise<StoreTransaction[]> {
    return JSON.parse((await storage.getItem(key)) ?? '[]');
  }

  return {
    getStatus: async () => ({ offers: OFFERS }),
    async purchase(plan, userId) {
      const isConfirmed = await dialogs.showConfirmation({
        title: 'Test purchase',
        message: `Buy the ${plan} plan? Nothing is charged.`,
        confirmLabel: 'Buy',
        cancelLabel: 'Cancel',
        isDestructive: false,
      });
      if (!isConfirmed) {
        return 'canceled';
      }
      const transaction = {
        id: userId,
        receipt: createTestReceipt(plan, userId),
      };
      const json = JSON.stringify([transaction]);
      await storage.setMany({ current: json, unfinished: json });
      return transaction;
    },
    restore: () => readTransactions('current'),
    listUnfinishedTransactions: () => readTransactions('unfinished'),
    finishTransaction: () => storage.removeItem('unfinished'),
  };
}
