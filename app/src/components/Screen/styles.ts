import { GUTTER, makeStyles, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  body: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
}));
