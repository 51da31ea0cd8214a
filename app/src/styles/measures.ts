export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  huge: 32,
};

export const radius = {
  sm: 8,
  md: 12,
  card: 16,
  sheet: 20,
  header: 30,
  pill: 999,
};

export const GUTTER = space.xl;

/** The smallest thing that a thumb can hit. */
export const TOUCH = 44;

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.08)',
  raised: '2px 2px 12px rgba(0, 0, 0, 0.17)',
  bar: '0 -2px 8px rgba(0, 0, 0, 0.05)',
};

export const SPRING = { damping: 20, stiffness: 200, mass: 1 };

export const FAB_SIZE = 54;

/** Left at the end of a list, so that its last row scrolls clear of the FAB. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * GUTTER;

export const pageContent = {
  gap: space.md,
  paddingHorizontal: GUTTER,
  paddingTop: space.lg,
  paddingBottom: space.xxl,
};
