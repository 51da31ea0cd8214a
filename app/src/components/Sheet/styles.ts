import { GUTTER, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    marginTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: GUTTER,
    paddingRight: 14,
  },
  title: { flex: 1 },
  fields: { gap: space.xl, paddingTop: space.md, paddingBottom: space.md },
  footer: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
}));
