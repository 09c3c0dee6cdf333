import { PRO_PRODUCT_IDS } from '../../src/contract/billing';
import { ApiError } from '../http/apiError';
import type { BillingTables } from './tables';

/** A subscription to Pro, as its store vouches for it. */
export interface VerifiedPurchase extends Omit<
  BillingTables['purchases'],
  'userId'
> {
  /** The user id that the app gave the store; null for a purchase made outside the app, such as an offer code. */
  accountId: string | null;
}

/** Both methods throw for an invalid signature, and resolve to null for valid data without a Pro subscription. */
export interface AppStore {
  verifyTransaction(
    signedTransaction: string,
  ): Promise<VerifiedPurchase | null>;
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}

export interface PlayPurchase extends VerifiedPurchase {
  productId: string;
  needsAcknowledgment: boolean;
}

export interface PlayStore {
  /** Null unless Google knows the token as a Pro subscription. */
  findPurchase(purchaseToken: string): Promise<PlayPurchase | null>;
  /** Google refunds a purchase that is not acknowledged within three days. */
  acknowledgePurchase(purchase: PlayPurchase): Promise<void>;
  /** Throws unless `identityToken` is from the Pub/Sub push subscription. */
  verifySender(identityToken: string): Promise<void>;
}

export function isProProduct(productId: string): boolean {
  return Object.values(PRO_PRODUCT_IDS).includes(productId);
}

export function createInvalidReceiptError(reason: string): ApiError {
  return new ApiError(
    422,
    'pro.errors.invalidReceipt',
    `Invalid receipt: ${reason}`,
  );
}

export function createStoreFailureError(cause: unknown): ApiError {
  return new ApiError(503, 'errors.unavailable', "The store's service failed", {
    cause,
  });
}

export function requireStore<Service>(service: Service | undefined): Service {
  if (!service) {
    throw new ApiError(
      422,
      'pro.errors.storeNotConfigured',
      'The server has no settings for this store',
    );
  }
  return service;
}
