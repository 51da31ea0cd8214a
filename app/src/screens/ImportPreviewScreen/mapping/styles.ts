import { GUTTER, makeStyles, space } from '../../../styles';

export const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  body: { flex: 1 },
  value: { flexGrow: 1, maxWidth: '100%' },
  list: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.md },
  stack: { gap: space.md },
}));
