import { makeStyles, typography } from '../../styles';

export const useStyles = makeStyles(() => ({
  ...typography,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
}));
