import { makeStyles, space, TOUCH } from '../../styles';

export const useStyles = makeStyles(() => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  answer: { flexGrow: 1, maxWidth: '100%', minHeight: TOUCH },
}));
