import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  icon: { textAlign: 'center' },
}));
