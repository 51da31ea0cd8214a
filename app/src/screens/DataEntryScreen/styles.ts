import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  // With large text or the keypad, the offer scrolls to leave a row in view.
  grid: { flexBasis: 72, flexShrink: 0 },
  offer: { flexGrow: 0 },
  offerContent: { paddingTop: space.sm, paddingBottom: space.sm },
  pastedMonths: { paddingHorizontal: GUTTER - space.lg },
  guesses: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
}));
