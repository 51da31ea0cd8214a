import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  amount: { alignItems: 'baseline', rowGap: 0 },
}));
