import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.xs,
  },
  words: { flex: 1 },
  signOut: { marginTop: space.md },
}));
