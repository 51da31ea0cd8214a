import { makeStyles } from '../../styles/makeStyles';
import { GUTTER, space, TOUCH } from '../../styles/measures';

export const useStyles = makeStyles(() => ({
  fields: { gap: space.xl, paddingHorizontal: GUTTER, paddingTop: space.md },
  inGutters: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
  },
  pick: { paddingHorizontal: GUTTER },
  member: {
    gap: space.xs,
    paddingLeft: GUTTER - 2,
    paddingRight: 14,
    paddingVertical: space.xs,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  sign: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { flex: 1 },
  factorLine: { paddingLeft: TOUCH + space.md, paddingRight: 6 },
  factor: { flexGrow: 1, flexBasis: 70, minWidth: 0, maxWidth: 140 },
}));
