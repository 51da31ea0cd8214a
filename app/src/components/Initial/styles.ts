import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.snackbar,
  },
  large: { width: 56, height: 56, backgroundColor: colors.plum },
}));
