import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  content: {
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.lg,
    paddingBottom: space.xxl,
  },
}));
