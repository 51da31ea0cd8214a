import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  target: { alignItems: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  header: { width: 40, height: 40, backgroundColor: colors.veil },
  card: { width: 32, height: 32, backgroundColor: colors.fill },
}));
