import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  body: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
}));
