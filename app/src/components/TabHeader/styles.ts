import { GUTTER, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  header: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    overflow: 'hidden',
  },
  bar: { minHeight: 60, marginTop: space.lg, alignContent: 'center' },
}));
