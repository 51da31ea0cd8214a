import { GUTTER, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  header: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingBottom: space.md,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginTop: space.md,
    marginHorizontal: -2,
  },
  besideBack: { flex: 1 },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
}));
