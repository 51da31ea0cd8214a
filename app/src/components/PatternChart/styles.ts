import { makeStyles } from '../../styles/makeStyles';
import { space } from '../../styles/measures';

export const useStyles = makeStyles(() => ({ frame: { gap: space.sm } }));
