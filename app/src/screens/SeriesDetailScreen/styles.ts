import { makeStyles, radius, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  chartCard: { paddingBottom: space.md },
  underTabs: { paddingTop: 0 },
  statsCard: { paddingVertical: space.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginVertical: space.sm,
    marginHorizontal: -space.sm,
  },
  action: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: space.sm },
  actionDisc: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  mainDisc: { backgroundColor: colors.ink },
  pictureFrame: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  picture: { gap: space.md, padding: space.lg, backgroundColor: colors.card },
}));
