import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  code: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  letters: { letterSpacing: 4 },
  half: { flexGrow: 1, minWidth: '45%' },
  revoke: { paddingLeft: space.xs },
}));
