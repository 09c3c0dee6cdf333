import { PRO_PLANS, PRO_PRODUCT_IDS } from '../contract/billing';
import type { Billing, StoreTransaction } from '../services/billing';
import { hasErrorCode } from './nativeError';
import NativeBilling, {
  type SignedTransaction,
  type Spec,
} from './specs/NativeBilling';

function convertTransaction({ id, jws }: SignedTransaction): StoreTransaction {
  return { id, receipt: { store: 'appStore', token: jws } };
}

function createStoreKitBilling(storeKit: Spec): Billing {
  return {
    async getStatus() {
      const products = await storeKit.getProducts(
        Object.values(PRO_PRODUCT_IDS),
      );
      const offers = PRO_PLANS.flatMap(plan => {
        const product = products.find(({ id }) => id === PRO_PRODUCT_IDS[plan]);
        return product ? [{ plan, displayPrice: product.displayPrice }] : [];
      });
      return { offers };
    },
    async purchase(plan, userId) {
      try {
        return convertTransaction(
          await storeKit.purchaseProduct(PRO_PRODUCT_IDS[plan], userId),
        );
      } catch (error) {
        if (hasErrorCode(error, 'canceled')) return 'canceled';
        if (hasErrorCode(error, 'pending')) return 'pending';
        throw error;
      }
    },
    async restore() {
      try {
        return (await storeKit.restoreTransactions()).map(convertTransaction);
      } catch (error) {
        if (hasErrorCode(error, 'canceled')) return 'canceled';
        throw error;
      }
    },
    async listUnfinishedTransactions() {
      return (await storeKit.getUnfinishedTransactions()).map(
        convertTransaction,
      );
    },
    finishTransaction: transactionId =>
      storeKit.finishTransaction(transactionId),
  };
}

const unavailableBilling: Billing = {
  getStatus: async () => ({ offers: [] }),
  purchase: () =>
    Promise.reject(new Error('This platform has no NativeBilling module')),
  restore: async () => [],
  listUnfinishedTransactions: async () => [],
  finishTransaction: async () => {},
};

export const billing = NativeBilling
  ? createStoreKitBilling(NativeBilling)
  : unavailableBilling;
