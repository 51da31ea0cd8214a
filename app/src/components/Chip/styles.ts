import { makeStyles, radius, space } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: 20,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1 },
}));
