import {
  FAB_CLEARANCE,
  GUTTER,
  makeStyles,
  radius,
  shadows,
  space,
} from '../../styles';

/** At ordinary text size. */
export const ROW_HEIGHT = 71;

export const useStyles = makeStyles(({ colors }) => ({
  list: { paddingBottom: FAB_CLEARANCE },
  aboveRows: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.lg },
  aboveOffers: {
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
  },
  offerRow: { paddingHorizontal: GUTTER - space.lg },
  monthTile: {
    minWidth: 60,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.plum,
    boxShadow: shadows.raised,
  },
  tools: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
  searchLine: { columnGap: space.sm, rowGap: space.sm },
  // Large text wraps the actions two by two.
  actionPair: { flexDirection: 'row', flexGrow: 1, gap: 6, maxWidth: '100%' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    padding: 6,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  actionLabel: { minWidth: 52 },
  search: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
}));
