import { GUTTER, makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  aboveRows: { gap: space.md, paddingHorizontal: GUTTER, paddingTop: space.md },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  summary: { flex: 1, marginRight: -space.md },
  reason: { paddingHorizontal: space.lg, paddingBottom: space.md },
  months: { marginHorizontal: -space.lg },
}));
