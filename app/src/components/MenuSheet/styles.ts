import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  items: { marginHorizontal: -space.lg, marginTop: -space.sm },
}));
