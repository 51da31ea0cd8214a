import { makeStyles, radius, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  label: { flex: 1 },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.edge,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.switchOn },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
}));
