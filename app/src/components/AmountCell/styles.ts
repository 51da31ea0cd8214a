import { fonts, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  cell: { flexGrow: 1, maxWidth: '100%' },
  input: { width: '100%', textAlign: 'right' },
  filled: { fontFamily: fonts.semiBold },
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
