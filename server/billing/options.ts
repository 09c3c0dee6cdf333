/** The stores' services that billing calls. */
export type BillingOptions = Record<never, never>;

export const createBillingOptions: (
  environment: NodeJS.ProcessEnv,
) => BillingOptions = () => ({});
