import { GUTTER, makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 350,
    marginVertical: GUTTER,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: { gap: space.sm, padding: space.xxl },
  // Without it, a long address widens the text past the dialog.
  text: { maxWidth: '100%' },
  words: { alignItems: 'center', gap: space.md, marginBottom: space.md },
}));
