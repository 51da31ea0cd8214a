import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: space.sm },
}));
