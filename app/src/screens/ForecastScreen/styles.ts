import { makeStyles, radius, space, TOUCH } from '../../styles';

export const useStyles = makeStyles(({ colors, accents }) => ({
  sample: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  headings: { paddingHorizontal: space.lg, paddingVertical: 10 },
  row: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    gap: 1,
  },
  promoted: { backgroundColor: accents.amber.tint },
  overridden: { backgroundColor: accents.green.tint },
  columns: { flexDirection: 'row', alignItems: 'center' },
  column: { flex: 1 },
  monthColumn: { flex: 1.1 },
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
  half: { flexGrow: 1, minWidth: '45%' },
}));
