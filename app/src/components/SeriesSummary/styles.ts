import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: space.xs },
  nameRoom: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  // The caption is read after its figure, and stays under it when the line wraps.
  fromTheRight: { flexDirection: 'row-reverse' },
  note: { flexGrow: 1 },
}));
