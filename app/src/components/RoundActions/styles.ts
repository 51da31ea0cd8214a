import { makeStyles } from '../../styles/makeStyles';
import { radius, shadows, space } from '../../styles/measures';

export const useStyles = makeStyles(({ colors }) => ({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    marginVertical: space.sm,
    marginHorizontal: -space.sm,
  },
  // A narrow screen wraps the actions three by three, and large text further.
  actionHalf: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    rowGap: space.md,
  },
  action: {
    flexGrow: 1,
    minWidth: 56,
    paddingHorizontal: 3,
    alignItems: 'center',
    gap: space.sm,
  },
  actionDisc: {
    width: 50,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  mainDisc: { backgroundColor: colors.ink },
}));
