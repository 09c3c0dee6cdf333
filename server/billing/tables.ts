import type { Store } from '../../src/contract/billing';

export interface BillingTables {
  purchases: {
    store: Store;
    /** Constant across renewals: Apple's environment and original transaction id, or Play's purchase token. */
    purchaseId: string;
    userId: string | null;
    /** Null while the purchase grants nothing. */
    expiresAt: string | null;
    /** Orders the App Store's renewals. */
    purchasedAt: string;
    /** When the store stated these values. */
    reportedAt: string;
    /** The Play purchase that this one upgrades, which grants nothing from then on. */
    replacedPurchaseId: string | null;
  };
}
