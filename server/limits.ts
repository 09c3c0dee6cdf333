export const INPUT_LIMITS = {
  maxBodyBytes: 1024 * 1024,
  maxJsonDepth: 16,
  /** The largest valid session has about 52,000 values. */
  maxJsonValueCount: 60_000,
  maxSocketMessageBytes: 16 * 1024,
} as const;

/** Counted by each process separately. An address is counted only without a valid session token. */
export interface RateLimits {
  accountRequestsPerMinute: number;
  addressRequestsPerMinute: number;
  accountHandshakesPerMinute: number;
  addressHandshakesPerMinute: number;
  accountEventsPerMinute: number;
}

export const DEFAULT_RATE_LIMITS: RateLimits = {
  accountRequestsPerMinute: 12_000,
  addressRequestsPerMinute: 30_000,
  accountHandshakesPerMinute: 120,
  addressHandshakesPerMinute: 1200,
  accountEventsPerMinute: 600,
};

/** In one process. A dead socket still counts until its ping times out. */
export const MAX_ACCOUNT_SOCKET_COUNT = 50;
