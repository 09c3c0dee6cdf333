import type { ProPlan, Receipt } from '../contract/billing';

export interface ProOffer {
  plan: ProPlan;
  /** Formatted by the store, in the buyer's currency. */
  displayPrice: string;
}

export interface BillingStatus {
  /** Empty where Pro cannot be bought on this device. */
  offers: ProOffer[];
}

export interface StoreTransaction {
  id: string;
  receipt: Receipt;
}

/** `pending` awaits approval, such as a parent's; the transaction arrives later as an unfinished one. */
type PurchaseResult = StoreTransaction | 'canceled' | 'pending';

/** The device's app store. It grants nothing: the server sets `isPro` after it verifies a receipt. */
export interface Billing {
  getStatus(): Promise<BillingStatus>;
  /** The store records `userId` in the receipt, which binds the purchase to that account. */
  purchase(plan: ProPlan, userId: string): Promise<PurchaseResult>;
  /** The current subscriptions of the store's account. It can ask for the store's password. */
  restore(): Promise<StoreTransaction[] | 'canceled'>;
  /** The store keeps a transaction here until `finishTransaction`, across restarts. */
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
}
