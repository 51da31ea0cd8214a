import { makeStyles, radius } from '../../styles';

export const PICTURE = { width: 44, height: 28 };

export const useStyles = makeStyles(() => ({
  tile: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  picture: PICTURE,
}));
