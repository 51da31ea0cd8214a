import { makeStyles, radius, space } from '../../styles';

export const MONTH_LABEL_WIDTH = 58;
export const LABEL_HEIGHT = 20;

export const useStyles = makeStyles(({ colors }) => ({
  chart: { gap: space.xs },
  body: { flexDirection: 'row', gap: 6 },
  plot: { flex: 1 },
  // Takes no height, so that it sets the column's width from its grid line.
  valueLabel: {
    height: LABEL_HEIGHT,
    marginTop: -7,
    marginBottom: 7 - LABEL_HEIGHT,
    textAlign: 'right',
  },
  monthLabels: { height: LABEL_HEIGHT },
  monthLabel: {
    position: 'absolute',
    width: MONTH_LABEL_WIDTH,
    marginLeft: -MONTH_LABEL_WIDTH / 2,
    textAlign: 'center',
  },
  legend: { columnGap: 14 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  cursor: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 1,
    backgroundColor: colors.edge,
  },
  readout: {
    position: 'absolute',
    top: 0,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.snackbar,
  },
  atLeft: { left: 0 },
  atRight: { right: 0 },
}));
