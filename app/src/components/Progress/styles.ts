import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  progress: { gap: space.sm, paddingVertical: space.sm },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  done: { height: '100%', backgroundColor: colors.ink },
}));
