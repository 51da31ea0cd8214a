import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  field: { gap: space.sm },
}));
