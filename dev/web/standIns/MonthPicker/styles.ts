import { makeStyles, radius, space } from '../../../../app/src/styles';

export const useStyles = makeStyles(({ colors }) => ({
  picker: {
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.canvas,
  },
  years: { flexDirection: 'row', justifyContent: 'space-between' },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '25%', alignItems: 'center', borderRadius: radius.sm },
  chosen: { backgroundColor: colors.ink },
}));
