import { GUTTER, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  header: {
    zIndex: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: 10,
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
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
}));
