import { makeStyles } from '../../styles/makeStyles';
import { GUTTER, space } from '../../styles/measures';

export const useStyles = makeStyles(() => ({
  list: { paddingTop: space.xs, paddingBottom: space.xxl },
  empty: { padding: GUTTER },
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: space.xs },
}));
