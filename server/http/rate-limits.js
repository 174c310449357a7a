import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { AppError } from '../errors.js';

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 3600;

/** At most `points` actions in `duration` seconds. All but `signInCode` count per account. */
export const RATE_LIMITS = {
  signInCode: { points: 300, duration: HOUR_SECONDS },
  scan: { points: 200, duration: HOUR_SECONDS },
  purchase: { points: 200, duration: HOUR_SECONDS },
  job: { points: 200, duration: HOUR_SECONDS },
  application: { points: 200, duration: HOUR_SECONDS },
  post: { points: 100, duration: HOUR_SECONDS },
  comment: { points: 300, duration: HOUR_SECONDS },
  upload: { points: 300, duration: HOUR_SECONDS },
  report: { points: 100, duration: HOUR_SECONDS },
  block: { points: 200, duration: HOUR_SECONDS },
  message: { points: 600, duration: MINUTE_SECONDS },
};

export function createRateLimits({ pool }) {
  const limiters = {};
  for (const [action, limit] of Object.entries(RATE_LIMITS)) {
    limiters[action] = new RateLimiterPostgres({
      ...limit,
      keyPrefix: action,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  return {
    /** Takes its own connection, so it must not be called inside a transaction. */
    async consume(action, key, points = 1) {
      try {
        await limiters[action].consume(key, points);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new AppError('rate_limited', { retryAfterMs: rejection.msBeforeNext });
      }
    },
  };
}
