import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.md,
  },
  body: { flex: 1, gap: space.xs, padding: space.md },
  line: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 3 },
  message: { flex: 1 },
}));
