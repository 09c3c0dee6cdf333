import type { BillingOptions } from '../../server/billing/options';

export const createDevBillingOptions: (
  now: () => Date,
) => BillingOptions = () => ({});
