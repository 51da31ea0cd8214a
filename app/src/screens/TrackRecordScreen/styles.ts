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
  figures: { marginLeft: 'auto', maxWidth: '100%' },
}));
