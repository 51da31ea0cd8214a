import { makeStyles, space } from '../../styles';

export const BARS_HEIGHT = 96;

export const useStyles = makeStyles(({ colors, accents }) => ({
  bars: { flexDirection: 'row' },
  zeroLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.divider,
  },
  month: { flex: 1, gap: 6 },
  barRoom: { height: BARS_HEIGHT, marginHorizontal: space.xs },
  bar: { minHeight: 1, borderRadius: 3, backgroundColor: accents.violet.text },
  below: { backgroundColor: colors.edge },
}));
