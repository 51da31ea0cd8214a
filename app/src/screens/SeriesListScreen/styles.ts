import { FAB_CLEARANCE, GUTTER, makeStyles, radius, space } from '../../styles';

/** At ordinary text size. */
export const ROW_HEIGHT = 65;

export const useStyles = makeStyles(({ colors }) => ({
  list: { paddingBottom: FAB_CLEARANCE },
  aboveRows: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.lg },

  aboveOffers: {
    gap: space.xs,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
  },
  offerRow: { paddingHorizontal: GUTTER - space.lg },
  headline: { gap: 6 },
  progress: { height: 16, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: colors.veil,
    overflow: 'hidden',
  },
  done: { backgroundColor: colors.ink },
  expected: { backgroundColor: colors.ink, opacity: 0.3 },
  targetMark: {
    position: 'absolute',
    width: 3,
    height: 16,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
  tools: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
  searchLine: { columnGap: space.sm, rowGap: space.sm },
  // Large text wraps the actions onto two lines.
  actionPair: { flexDirection: 'row', flexGrow: 1, gap: 6, maxWidth: '100%' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  actionLabel: { minWidth: 36 },
  search: { flexGrow: 1, flexBasis: 100, minWidth: 0 },
}));
