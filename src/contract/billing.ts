import { z } from 'zod';
import { createRequiredTextSchema, emptyResponseSchema } from './common';
import { defineRoute } from './route';
import { userSchema } from './users';

export const PRO_PLANS = ['yearly', 'monthly'] as const;
export type ProPlan = (typeof PRO_PLANS)[number];

/** Auto-renewing subscriptions, with the same ids in both stores. */
export const PRO_PRODUCT_IDS: Record<ProPlan, string> = {
  yearly: 'app.linecutter.pro.yearly',
  monthly: 'app.linecutter.pro.monthly',
};

export const STORES = ['appStore', 'play'] as const;
export type Store = (typeof STORES)[number];

const receiptSchema = z.object({
  store: z.enum(STORES),
  /** The App Store's signed transaction, or Google Play's purchase token. */
  token: createRequiredTextSchema(20_000),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const submitReceipt = defineRoute({
  method: 'POST',
  path: '/billing/receipts',
  summary: "Verify a store's receipt and record its purchase for the caller",
  body: receiptSchema,
  response: userSchema.pick({ isPro: true, proExpiresAt: true }),
});

export const receiveAppStoreNotification = defineRoute({
  method: 'POST',
  path: '/billing/app-store/notifications',
  summary: 'Receive a signed App Store Server Notification, version 2',
  isPublic: true,
  body: z.object({ signedPayload: createRequiredTextSchema(100_000) }),
  response: emptyResponseSchema,
});

export const receivePlayNotification = defineRoute({
  method: 'POST',
  path: '/billing/play/notifications',
  summary:
    "Receive a Google Play developer notification, with Pub/Sub's identity token as the bearer",
  isPublic: true,
  body: z.object({ message: z.object({ data: z.base64().max(20_000) }) }),
  response: emptyResponseSchema,
});
