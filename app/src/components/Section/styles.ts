import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  section: { gap: space.md, marginTop: space.sm },
}));
