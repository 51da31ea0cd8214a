import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  behind: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
