import { TurboModuleRegistry, type TurboModule } from 'react-native';

type Product = { id: string; displayPrice: string };
export type SignedTransaction = { id: string; jws: string };

export interface Spec extends TurboModule {
  /** Empty when the device's restrictions forbid payments. */
  getProducts(productIds: string[]): Promise<Product[]>;
  /** Rejects with the code `canceled` or `pending` when no transaction results. */
  purchaseProduct(
    productId: string,
    accountId: string,
  ): Promise<SignedTransaction>;
  /** Rejects with the code `canceled` when the user dismisses the App Store's sign-in. */
  restoreTransactions(): Promise<SignedTransaction[]>;
  getUnfinishedTransactions(): Promise<SignedTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
}

/** Null on Android, where selling needs Google's billing library. */
export default TurboModuleRegistry.get<Spec>('NativeBilling');
