import { fieldBox, fonts, makeStyles } from '../../styles';

export const useStyles = makeStyles(({ colors, accents }) => ({
  input: {
    ...fieldBox(colors),
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: {
    borderColor: colors.focus,
    outlineColor: colors.focus,
    outlineWidth: 1,
  },
  invalid: { borderColor: accents.red.text, outlineColor: accents.red.text },
}));
