import { makeStyles, radius, space, TOUCH } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.ink },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  destructive: { backgroundColor: colors.danger },
  quiet: { minHeight: TOUCH, paddingHorizontal: space.sm },
  label: { flexShrink: 1, textAlign: 'center' },
}));
