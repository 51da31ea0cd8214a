import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  list: { paddingTop: space.xs, paddingBottom: space.xxl },
  // Asks for little room and fills what it gets, so a long name wraps beside the cell.
  title: { width: 96, minWidth: '100%' },
  notice: { paddingHorizontal: GUTTER, paddingTop: space.sm },
  hint: { paddingHorizontal: GUTTER },
}));
