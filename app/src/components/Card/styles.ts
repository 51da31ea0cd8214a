import { makeStyles, radius, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
}));
