import { parseProTransaction } from '../../server/billing/appStoreTransaction';
import type { BillingOptions } from '../../server/billing/options';
import {
  createInvalidReceiptError,
  type VerifiedPurchase,
} from '../../server/billing/stores';

async function decodeUnsignedTransaction(
  json: string,
): Promise<VerifiedPurchase | null> {
  try {
    return parseProTransaction(JSON.parse(json));
  } catch {
    throw createInvalidReceiptError('not a JSON transaction');
  }
}

/** Accepts the unsigned transactions of dev/billing.ts, as receipts and as notifications. */
export const devBillingOptions: BillingOptions = {
  appStore: {
    verifyTransaction: decodeUnsignedTransaction,
    verifyNotification: decodeUnsignedTransaction,
  },
};
