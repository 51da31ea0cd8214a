import { fieldBox, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  face: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  field: fieldBox(colors),
  pill: {
    minHeight: 40,
    paddingHorizontal: 14,
    borderRadius: radius.sheet,
    backgroundColor: colors.veil,
  },
  text: { flexGrow: 1, flexShrink: 1 },
}));
