import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  row: { gap: 6, paddingHorizontal: space.lg, paddingVertical: space.sm },
  // Takes nearly all the spare room, so that the cells line up.
  title: { flexGrow: 1000, maxWidth: '100%' },
}));
