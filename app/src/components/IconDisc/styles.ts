import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(() => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
