import { z } from 'zod';
import {
  receiveAppStoreNotification,
  receivePlayNotification,
  submitReceipt,
  type Receipt,
} from '../../src/contract/billing';
import { isProActive } from '../auth/caller';
import { parseBearerToken } from '../auth/sessionTokens';
import type { ServerContext } from '../context';
import {
  ApiError,
  createInvalidRequestError,
  createUnauthorizedError,
} from '../http/apiError';
import { bindRoute } from '../http/bindRoute';
import type { ServerModule } from '../serverModule';
import { recordPurchase } from './recordPurchase';
import {
  createInvalidReceiptError,
  requireStore,
  type PlayPurchase,
} from './stores';

const tokenHolderSchema = z.object({ purchaseToken: z.string() }).optional();
const playNotificationSchema = z.object({
  subscriptionNotification: tokenHolderSchema,
  voidedPurchaseNotification: tokenHolderSchema,
});

/** Undefined for a notification about no subscription, such as the console's test. */
function parsePurchaseToken(base64Data: string): string | undefined {
  try {
    const notification = playNotificationSchema.parse(
      JSON.parse(Buffer.from(base64Data, 'base64').toString()),
    );
    return (
      notification.subscriptionNotification ??
      notification.voidedPurchaseNotification
    )?.purchaseToken;
  } catch {
    throw createInvalidRequestError(
      'body.message.data',
      'not a developer notification',
    );
  }
}

async function recordPlayPurchase(
  { db, billing }: ServerContext,
  purchase: PlayPurchase,
  claimantId: string | null,
): Promise<string | null> {
  const ownerId = await recordPurchase(db, purchase, claimantId);
  if (ownerId !== null && purchase.needsAcknowledgment) {
    await requireStore(billing.play).acknowledgePurchase(purchase);
  }
  return ownerId;
}

function requirePurchase<Purchase>(purchase: Purchase | null): Purchase {
  if (!purchase) {
    throw createInvalidReceiptError('not a Pro subscription');
  }
  return purchase;
}

/** Returns the account that the receipt's purchase unlocks. */
async function redeemReceipt(
  context: ServerContext,
  { store, token }: Receipt,
  userId: string,
): Promise<string | null> {
  const { appStore, play } = context.billing;
  if (store === 'play') {
    const purchase = await requireStore(play).findPurchase(token);
    return recordPlayPurchase(context, requirePurchase(purchase), userId);
  }
  const purchase = await requireStore(appStore).verifyTransaction(token);
  return recordPurchase(context.db, requirePurchase(purchase), userId);
}

export const billingModule: ServerModule = {
  routes: [
    bindRoute(submitReceipt, async ({ body, caller }, context) => {
      const ownerId = await redeemReceipt(context, body, caller.userId);
      if (ownerId !== caller.userId) {
        throw new ApiError(
          409,
          'pro.errors.otherAccount',
          'The purchase belongs to another account',
        );
      }
      const { proExpiresAt } = await context.db
        .selectFrom('users')
        .select('proExpiresAt')
        .where('id', '=', caller.userId)
        .executeTakeFirstOrThrow(() => createUnauthorizedError());
      return { isPro: isProActive(proExpiresAt, context.now()), proExpiresAt };
    }),

    bindRoute(
      receiveAppStoreNotification,
      async ({ body }, { db, billing }) => {
        const purchase = await requireStore(
          billing.appStore,
        ).verifyNotification(body.signedPayload);
        if (purchase) {
          await recordPurchase(db, purchase, null);
        }
        return {};
      },
    ),

    bindRoute(
      receivePlayNotification,
      async ({ body, fastifyRequest }, context) => {
        const play = requireStore(context.billing.play);
        await play.verifySender(
          parseBearerToken(fastifyRequest.headers.authorization) ?? '',
        );
        // A notification only names the purchase that changed; its state comes from Google's API.
        const purchaseToken = parsePurchaseToken(body.message.data);
        const purchase =
          purchaseToken && (await play.findPurchase(purchaseToken));
        if (purchase) {
          await recordPlayPurchase(context, purchase, null);
        }
        return {};
      },
    ),
  ],
};
