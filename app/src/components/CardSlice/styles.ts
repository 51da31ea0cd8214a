import { GUTTER, makeStyles, radius, shadows, space } from '../../styles';

const SHADOW_ROOM = space.md;
const OVERHANG = -2 * radius.card;

export const useStyles = makeStyles(({ colors }) => ({
  clip: { paddingHorizontal: GUTTER, overflow: 'hidden' },
  clipFirst: { paddingTop: SHADOW_ROOM },
  clipLast: { paddingBottom: SHADOW_ROOM },
  // The card overhangs the row and is clipped, so its shadow has no seams.
  card: {
    position: 'absolute',
    top: OVERHANG,
    bottom: OVERHANG,
    left: GUTTER,
    right: GUTTER,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  cardFirst: { top: SHADOW_ROOM },
  cardLast: { bottom: SHADOW_ROOM },
  row: { overflow: 'hidden' },
  rowFirst: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  rowLast: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
