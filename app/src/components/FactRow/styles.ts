import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  figures: { marginLeft: 'auto', maxWidth: '100%' },
}));
