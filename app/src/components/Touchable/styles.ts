import { makeStyles, TOUCH } from '../../styles';

export const useStyles = makeStyles(() => ({
  target: { minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.6 },
}));
