import { makeStyles, radius } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  ring: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.edge,
  },
  ticked: { borderColor: colors.ink, backgroundColor: colors.ink },
}));
