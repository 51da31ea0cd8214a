import { radius, space, TOUCH } from './measures';
import type { Theme } from './theme';

/** The box that text inputs and pickers share. */
export const fieldBox = (colors: Theme['colors']) => ({
  minHeight: TOUCH,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderRadius: radius.sm,
  borderWidth: 1,
  borderColor: colors.edge,
  backgroundColor: colors.input,
});
