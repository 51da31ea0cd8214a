import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: space.lg },
}));
