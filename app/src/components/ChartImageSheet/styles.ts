import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  pictureFrame: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.md,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  picture: { gap: space.md, padding: space.lg, backgroundColor: colors.card },
}));
