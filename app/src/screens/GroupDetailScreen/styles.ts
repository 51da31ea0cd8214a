import { makeStyles } from '../../styles/makeStyles';

export const useStyles = makeStyles(() => ({
  chartRoom: { minHeight: 240, justifyContent: 'center' },
}));
