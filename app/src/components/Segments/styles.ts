import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: 3,
    borderRadius: 6,
  },
  chosen: { backgroundColor: colors.ink },
}));
