import { makeStyles } from '../../styles/makeStyles';

export const useStyles = makeStyles(() => ({
  answer: { flexGrow: 1 },
}));
