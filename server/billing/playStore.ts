import type { KeyObject } from 'node:crypto';
import { SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { idSchema } from '../../src/contract/common';
import { verifyIdentityToken } from '../auth/identityToken';
import { createForbiddenError } from '../http/apiError';
import {
  createStoreFailureError,
  isProProduct,
  type PlayPurchase,
  type PlayStore,
} from './stores';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const PUB_SUB_ISSUERS = ['https://accounts.google.com'];
const ASSERTION_LIFETIME_MS = 5 * 60_000;
const REQUEST_TIMEOUT_MS = 10_000;
/** The token becomes a URL path segment. */
const PURCHASE_TOKEN_PATTERN = /^[\w-][\w.-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
/** A canceled subscription runs until its expiry. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface PlayStoreOptions {
  /** The Play Developer API's URL for this app, ending in its package name. */
  applicationUrl: string;
  serviceAccount: { email: string; privateKey: KeyObject; tokenUrl: string };
  /** The identity with which Pub/Sub pushes notifications. */
  sender: { email: string; audience: string; keySet: JWTVerifyGetKey };
  now(): Date;
}

const accessTokenSchema = z.object({ access_token: z.string() });

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string(),
  /** Absent while the first payment is pending. */
  startTime: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: idSchema })
    .nullable()
    .catch(null),
  lineItems: z.array(
    z.object({ productId: z.string(), expiryTime: z.string().optional() }),
  ),
});

async function sendRequest(
  url: string,
  init: RequestInit,
  expectedErrorStatuses: number[] = [],
): Promise<Response> {
  const response = await fetch(url, {
    ...init,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(error => {
    throw createStoreFailureError(error);
  });
  if (!response.ok && !expectedErrorStatuses.includes(response.status)) {
    throw createStoreFailureError(`Google answered ${response.status}`);
  }
  return response;
}

async function fetchAuthorization({
  serviceAccount,
  now,
}: PlayStoreOptions): Promise<string> {
  const assertion = await new SignJWT({ scope: API_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(serviceAccount.email)
    .setAudience(serviceAccount.tokenUrl)
    .setIssuedAt(now())
    .setExpirationTime(new Date(now().getTime() + ASSERTION_LIFETIME_MS))
    .sign(serviceAccount.privateKey);
  const response = await sendRequest(serviceAccount.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  return `Bearer ${accessTokenSchema.parse(await response.json()).access_token}`;
}

function parseSubscription(
  purchaseToken: string,
  body: unknown,
  now: Date,
): PlayPurchase | null {
  const subscription = subscriptionSchema.parse(body);
  const lineItem = subscription.lineItems.find(({ productId }) =>
    isProProduct(productId),
  );
  if (!lineItem) {
    return null;
  }
  const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
  return {
    store: 'play',
    purchaseId: purchaseToken,
    productId: lineItem.productId,
    accountId:
      subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ??
      null,
    expiresAt: isEntitled ? (lineItem.expiryTime ?? null) : null,
    purchasedAt: new Date(subscription.startTime ?? 0).toISOString(),
    reportedAt: now.toISOString(),
    // A pending upgrade leaves the old subscription in force.
    replacedPurchaseId: subscription.startTime
      ? (subscription.linkedPurchaseToken ?? null)
      : null,
    needsAcknowledgment:
      isEntitled &&
      subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

export function createPlayStore(options: PlayStoreOptions): PlayStore {
  const { applicationUrl, sender, now } = options;
  return {
    async findPurchase(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) {
        return null;
      }
      const response = await sendRequest(
        `${applicationUrl}/purchases/subscriptionsv2/tokens/${purchaseToken}`,
        { headers: { authorization: await fetchAuthorization(options) } },
        UNKNOWN_TOKEN_STATUSES,
      );
      return response.ok
        ? parseSubscription(purchaseToken, await response.json(), now())
        : null;
    },

    async acknowledgePurchase({ productId, purchaseId }) {
      await sendRequest(
        `${applicationUrl}/purchases/subscriptions/${productId}/tokens/${purchaseId}:acknowledge`,
        {
          method: 'POST',
          headers: {
            authorization: await fetchAuthorization(options),
            'content-type': 'application/json',
          },
          body: '{}',
        },
      );
    },

    async verifySender(identityToken) {
      const claims = await verifyIdentityToken(identityToken, PUB_SUB_ISSUERS, {
        keySet: sender.keySet,
        clientIds: [sender.audience],
        now,
      });
      if (claims.email !== sender.email || claims.email_verified !== true) {
        throw createForbiddenError(
          "The bearer token is not the push subscription's",
        );
      }
    },
  };
}
