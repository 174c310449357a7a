export const DEFAULT_TIMINGS = {
  /** Time limit of one pay, refund or provision call. */
  providerTimeoutMs: 10_000,
  /** How long a paid create waits for the outcome before it answers 202. */
  purchaseWaitMs: 4000,
  usageTimeoutMs: 3000,
  translationTimeoutMs: 5000,
  sweepIntervalMs: 15_000,
  jobPollIntervalMs: 2000,
};
