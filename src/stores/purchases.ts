import type { StoreApi } from 'zustand/vanilla';
import type { ApiClient } from '../api/apiClient';
import { isPermanentError } from '../api/apiError';
import { submitReceipt } from '../contract/billing';
import type { Billing, StoreTransaction } from '../services/billing';
import type { AccountCore } from './accountCore';
import type { UserState } from './userStore';

const POLL_INTERVAL_MS = 60_000;

interface Buyer {
  api: ApiClient;
  userStore: StoreApi<UserState>;
}

/** Finishes the transaction only after the server has recorded it. */
export async function redeemTransaction(
  { api, userStore }: Buyer,
  billing: Billing,
  { id, receipt }: StoreTransaction,
): Promise<void> {
  await api.call(submitReceipt, { body: receipt });
  await billing.finishTransaction(id);
  await userStore.getState().refreshUser();
}

/** Redeems renewals, approved purchases, and purchases that a lost connection or a restart interrupted. */
export function startPurchaseSync(
  { api, scheduler }: AccountCore,
  userStore: StoreApi<UserState>,
  billing: Billing,
): void {
  scheduler.addLoop(async () => {
    for (const transaction of await billing.listUnfinishedTransactions()) {
      try {
        await redeemTransaction({ api, userStore }, billing, transaction);
      } catch (error) {
        // A refused transaction stays unfinished, because it can belong to another account on this device.
        if (!isPermanentError(error)) {
          throw error;
        }
      }
    }
  }, POLL_INTERVAL_MS);
}
