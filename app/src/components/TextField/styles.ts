import { makeStyles } from '../../styles';

export const useStyles = makeStyles(() => ({
  multiline: { height: 160, textAlignVertical: 'top' },
}));
