import { sql } from 'kysely';
import type { Database, DatabaseTransaction } from '../database/tables';
import type { VerifiedPurchase } from './stores';
import type { BillingTables } from './tables';

type PurchaseRow = BillingTables['purchases'];

/** Receipts and notifications can arrive late, twice or in any order. */
function isOutdated(purchase: VerifiedPurchase, stored: PurchaseRow): boolean {
  return purchase.purchasedAt === stored.purchasedAt
    ? purchase.reportedAt < stored.reportedAt
    : purchase.purchasedAt < stored.purchasedAt;
}

async function findBuyerId(
  transaction: DatabaseTransaction,
  { accountId }: VerifiedPurchase,
): Promise<string | undefined> {
  if (accountId === null) {
    return undefined;
  }
  const buyer = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', accountId)
    .forKeyShare()
    .executeTakeFirst();
  return buyer?.id;
}

function findPurchaseRow(
  transaction: DatabaseTransaction,
  store: PurchaseRow['store'],
  purchaseId: string,
): Promise<PurchaseRow | undefined> {
  return transaction
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirst();
}

async function savePurchaseRow(
  transaction: DatabaseTransaction,
  {
    store,
    purchaseId,
    userId,
    expiresAt,
    purchasedAt,
    reportedAt,
    replacedPurchaseId,
  }: PurchaseRow,
): Promise<void> {
  const state = {
    userId,
    expiresAt,
    purchasedAt,
    reportedAt,
    replacedPurchaseId,
  };
  await transaction
    .insertInto('purchases')
    .values({ store, purchaseId, ...state })
    .onConflict(conflict =>
      conflict.columns(['store', 'purchaseId']).doUpdateSet(state),
    )
    .execute();
}

async function updateProExpiry(
  transaction: DatabaseTransaction,
  userIds: string[],
): Promise<void> {
  await sql`
    update users set pro_expires_at = (
      select max(expires_at) from purchases
      where user_id = users.id and not exists (
        select from purchases as replacement
        where replacement.replaced_purchase_id = purchases.purchase_id
      )
    )
    where id = any(${userIds})
  `.execute(transaction);
}

/**
 * Stores a purchase's latest state and returns the one account that it unlocks: the buyer's,
 * else the one that holds it already, else `claimantId`.
 */
export function recordPurchase(
  db: Database,
  purchase: VerifiedPurchase,
  claimantId: string | null,
): Promise<string | null> {
  return db.transaction().execute(async transaction => {
    // Purchases are rare, and one can change several accounts, so one lock orders them all.
    await sql`select pg_advisory_xact_lock(hashtext('purchases'))`.execute(
      transaction,
    );
    const stored = await findPurchaseRow(
      transaction,
      purchase.store,
      purchase.purchaseId,
    );
    const holderId = stored?.userId ?? claimantId;
    const row: PurchaseRow =
      stored && isOutdated(purchase, stored)
        ? { ...stored, userId: holderId }
        : {
            ...purchase,
            userId: (await findBuyerId(transaction, purchase)) ?? holderId,
          };
    await savePurchaseRow(transaction, row);

    const replaced = row.replacedPurchaseId
      ? await findPurchaseRow(transaction, row.store, row.replacedPurchaseId)
      : undefined;
    await updateProExpiry(
      transaction,
      [row, stored, replaced].flatMap(affected => affected?.userId ?? []),
    );
    return row.userId;
  });
}
