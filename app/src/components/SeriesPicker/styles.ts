import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  inGutters: {
    gap: space.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: space.sm,
  },
  row: { paddingHorizontal: GUTTER - space.lg },
}));
