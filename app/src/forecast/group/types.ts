/** How far a month's likely range reaches from its value. */
export interface Width {
  /** The part that cancels over several months. */
  noise: number;
  /** The part that does not. */
  lasting: number;
  /** How far the range's middle lies above the value. */
  skew: number;
}

/** A series as a group adds it. Months are indexes, as from `monthToIndex`. */
export interface GroupMember {
  /** It counts 0 before this month. */
  first: number;
  /** The month after its last actual. */
  next: number;
  /** It counts 0 from this month on. Infinity unless it is discontinued. */
  end: number;
  /** Actuals and then finals, from `first`. Null is a month that is not known. */
  values: readonly (number | null)[];
  /** From `next`, with null for a fixed amount. Null without a range. */
  widths: readonly (Width | null)[] | null;
  misses: readonly number[];
}

export interface GroupPart {
  member: GroupMember;
  factor: number;
}

/** One month of a group. Its width is its members' added up. */
export interface GroupMonth extends Width {
  value: number;
  /** What the members that have an actual come to. */
  actualPart: number;
  actualCount: number;
  expectedCount: number;
  /** Members that have begun, and have neither an actual nor a final value. */
  unknownCount: number;
  /** The expected values without their signs, and those of them that have no range. */
  expectedSize: number;
  unrangedSize: number;
  hasWidth: boolean;
}

/**
 * What is left of each part of the members' added widths: 1 if they all miss the
 * same way, and near 0 for a difference of two that move together.
 */
export type Together = Record<'noise' | 'lasting', number>;

export interface GroupSum {
  first: number;
  /** The month after the last actual of half of the members. */
  next: number;
  /** From `first`. */
  months: GroupMonth[];
  together: Together;
  /** Some member is subtracted, so the sum can be negative. */
  signed: boolean;
}
