import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(() => ({
  target: { borderRadius: radius.sm },
}));
