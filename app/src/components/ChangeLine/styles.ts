import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
  },
  words: { flexShrink: 1 },
}));
