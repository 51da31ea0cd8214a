import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  contender: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  grow: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  use: {
    alignItems: 'flex-end',
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  figures: { marginLeft: 'auto', maxWidth: '100%' },
}));
