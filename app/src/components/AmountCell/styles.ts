import { fonts, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  cell: { flexGrow: 1, flexBasis: 132, maxWidth: '100%' },
  wide: { flexBasis: 210 },
  input: { width: '100%', fontFamily: fonts.semiBold, textAlign: 'right' },
  cover: {
    position: 'absolute',
    inset: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.sm,
    backgroundColor: colors.input,
    pointerEvents: 'none',
  },
}));
