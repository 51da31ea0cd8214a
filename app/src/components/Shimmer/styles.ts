import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  bars: { gap: space.sm },
  bar: { height: 18, borderRadius: 4, backgroundColor: colors.divider },
  short: { width: '55%' },
}));
