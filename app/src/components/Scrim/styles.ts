import { makeStyles } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  target: { flex: 1 },
}));
