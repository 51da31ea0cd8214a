import { makeStyles } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.canvas },
  centred: { flexGrow: 1, justifyContent: 'center' },
}));
