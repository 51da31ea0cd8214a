import { makeStyles } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  cover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.canvas,
  },
}));
