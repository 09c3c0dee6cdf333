import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import { isProProduct, type VerifiedPurchase } from './stores';

const epochTimestampSchema = z
  .number()
  .transform(timeMs => new Date(timeMs).toISOString());

const proTransactionSchema = z.object({
  environment: z.string(),
  originalTransactionId: z.string(),
  productId: z.string().refine(isProProduct),
  appAccountToken: idSchema.nullable().catch(null),
  purchaseDate: epochTimestampSchema,
  expiresDate: epochTimestampSchema,
  signedDate: epochTimestampSchema,
  revocationDate: epochTimestampSchema.optional(),
});

/** Null unless the decoded transaction is a Pro subscription. */
export function parseProTransaction(
  transaction: unknown,
): VerifiedPurchase | null {
  const { data } = proTransactionSchema.safeParse(transaction);
  if (!data) {
    return null;
  }
  return {
    store: 'appStore',
    purchaseId: `${data.environment}:${data.originalTransactionId}`,
    accountId: data.appAccountToken,
    expiresAt: data.revocationDate ? null : data.expiresDate,
    purchasedAt: data.purchaseDate,
    reportedAt: data.signedDate,
    replacedPurchaseId: null,
  };
}
