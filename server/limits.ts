export const INPUT_LIMITS = {
  maxBodyBytes: 1024 * 1024,
  maxJsonDepth: 16,
  /** The largest valid session has about 52,000 values. */
  maxJsonValueCount: 60_000,
  maxSocketMessageBytes: 16 * 1024,
} as const;

/** Counted by each process separately. */
export interface RateLimits {
  accountRequestsPerMinute: number;
  /** Applies only to requests without a valid session token. */
  addressRequestsPerMinute: number;
  socketEventsPerMinute: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  accountRequestsPerMinute: 12_000,
  addressRequestsPerMinute: 30_000,
  socketEventsPerMinute: 600,
};
