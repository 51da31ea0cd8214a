import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  half: { flexGrow: 1, minWidth: '45%' },
}));
