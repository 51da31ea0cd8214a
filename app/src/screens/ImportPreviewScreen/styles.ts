import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  aboveRows: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.md },
  fields: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: space.xs },
  words: { flexGrow: 1000, flexShrink: 1, flexBasis: 100 },
  figures: { flexGrow: 1, maxWidth: '100%' },
  warning: { paddingHorizontal: space.lg, paddingBottom: space.md },
  months: { marginHorizontal: -space.lg },
}));
