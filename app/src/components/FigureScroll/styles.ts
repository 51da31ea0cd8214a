import { GUTTER, makeStyles, radius, space } from '../../styles';

/** Keeps the colour unbroken when iOS pulls the content down. */
const OVERSCROLL = 400;

export const useStyles = makeStyles(() => ({
  underHeader: { marginTop: -radius.header },
  figure: {
    marginTop: -OVERSCROLL - space.lg,
    marginHorizontal: -GUTTER,
    paddingTop: OVERSCROLL + radius.header,
    paddingHorizontal: GUTTER,
    paddingBottom: 14,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
  },
}));
