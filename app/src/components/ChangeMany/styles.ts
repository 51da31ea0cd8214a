import { makeStyles } from '../../styles/makeStyles';
import { space } from '../../styles/measures';

export const useStyles = makeStyles(() => ({
  preview: { gap: space.md },
}));
