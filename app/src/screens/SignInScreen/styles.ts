import { makeStyles, space, TOUCH } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.card },
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingTop: space.md,
  },
  wordmark: { flex: 1, marginRight: TOUCH },
  content: { paddingHorizontal: space.huge, paddingTop: space.huge },
  lead: { marginBottom: space.md },
  input: { minHeight: 56 },
}));
