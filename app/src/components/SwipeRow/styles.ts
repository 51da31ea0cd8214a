import { makeStyles, space } from '../../styles';

export const ACTION_WIDTH = 88;

export const useStyles = makeStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  front: { backgroundColor: colors.card },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ACTION_WIDTH,
    alignItems: 'center',
    gap: space.xs,
    backgroundColor: colors.danger,
  },
}));
