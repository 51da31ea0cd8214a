/** Limits that the app and the server both enforce. */
export const LIMITS = {
  nameLength: 60,
  unitLength: 20,
  labelLength: 100,
  value: 1e15,
  minUpliftPct: -100,
  maxUpliftPct: 100_000,
  minSmaWindow: 2,
  maxSmaWindow: 12,
  minSmoothing: 0.01,
  maxSmoothing: 0.99,
  horizon: 24,
  series: 10_000,
  monthsPerSeries: 1200,
  overridesPerSeries: 1200,
  eventsPerSeries: 500,
  targetsPerSeries: 1200,
  monthsSoFarPerSeries: 1200,
  newNormalsPerSeries: 20,
  membersPerSeries: 20,
  groups: 500,
  /** A group of series is one level deep. */
  groupDepth: 3,
  /** Over all of an account's groups, as `groupTargets` is. */
  groupMembers: 20_000,
  groupTargets: 12_000,
  /** Of every kind together, on a device or in an account. */
  records: 5_000_000,
} as const;
