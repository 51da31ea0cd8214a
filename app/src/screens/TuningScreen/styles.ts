import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  pinned: { zIndex: 1, paddingHorizontal: GUTTER, paddingTop: space.md },
  preview: { gap: 0, paddingTop: space.md, paddingBottom: space.sm },
}));
