import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(() => ({
  card: { padding: 0 },
  rows: { borderRadius: radius.card, overflow: 'hidden' },
}));
