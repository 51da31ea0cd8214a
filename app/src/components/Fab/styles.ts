import { FAB_SIZE, GUTTER, makeStyles, radius, shadows } from '../../styles';

export const useStyles = makeStyles(() => ({
  fab: {
    position: 'absolute',
    right: GUTTER,
    bottom: GUTTER,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
  disc: {
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
}));
