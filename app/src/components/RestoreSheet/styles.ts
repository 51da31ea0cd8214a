import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  rows: { marginHorizontal: -space.lg },
}));
