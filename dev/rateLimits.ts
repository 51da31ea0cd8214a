import type { RateLimits } from '../server/services/rateLimits';

const OUT_OF_REACH = 1_000_000;

/** For one machine that plays many people, quickly. */
export const RAISED_RATE_LIMITS: RateLimits = {
  callsPerAccountPerMinute: OUT_OF_REACH,
  codesPerAddressPerHour: OUT_OF_REACH,
  codesPerAddressPerDay: OUT_OF_REACH,
  codesPerIpPerHour: OUT_OF_REACH,
  failedJoinsPerAccountPerHour: OUT_OF_REACH,
};
