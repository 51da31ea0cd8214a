import { makeStyles, radius, shadows, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  frame: { position: 'absolute', left: '5%', right: '5%', gap: space.sm },
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingHorizontal: 14, paddingVertical: space.md },
  undo: { paddingHorizontal: 14 },
}));
