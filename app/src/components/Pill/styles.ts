import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
  },
  header: { backgroundColor: colors.veil },
  card: { minHeight: 36, backgroundColor: colors.fill },
  label: { flexShrink: 1 },
}));
