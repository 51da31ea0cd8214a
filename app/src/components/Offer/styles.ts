import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  offer: { gap: 10 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1 },
}));
