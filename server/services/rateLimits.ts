export const DEFAULT_RATE_LIMITS = {
  callsPerAccountPerMinute: 600,
  codesPerAddressPerHour: 5,
  codesPerAddressPerDay: 10,
  codesPerIpPerHour: 30,
  failedJoinsPerAccountPerHour: 10,
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
