import { FAB_CLEARANCE, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  content: { paddingBottom: FAB_CLEARANCE },
  card: { gap: 0, padding: 0, paddingBottom: space.md },
  tabs: { paddingHorizontal: space.lg },
  empty: {
    minHeight: 140,
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg },
  timeline: { alignItems: 'center' },
  rail: { flex: 1, width: 1, backgroundColor: colors.divider },
  noRail: { opacity: 0 },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  words: { flex: 1, gap: space.xs, paddingVertical: space.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
}));
