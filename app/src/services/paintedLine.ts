/** A line that is painted for a report: its type's size in pixels, and the rest in multiples of that. */
export const PAINTED_LINE = {
  size: 48,
  height: 1.4,
  baseline: 1.05,
  quality: 90,
};
