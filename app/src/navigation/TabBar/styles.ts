import { fonts, makeStyles, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 10,
    paddingBottom: space.sm,
  },
  selected: { fontFamily: fonts.bold },
}));
