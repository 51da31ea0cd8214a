import { makeStyles, radius, space, TOUCH } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  sample: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  headings: { paddingHorizontal: space.lg, paddingVertical: 10 },
  row: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    gap: 1,
  },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  titleColumn: { flex: 1.1 },
  figure: { alignItems: 'flex-end' },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
  struck: { textDecorationLine: 'line-through' },
  add: {
    width: 36,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  lastNote: { marginLeft: 'auto' },
}));
