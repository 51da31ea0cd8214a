import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({ frame: { gap: space.sm } }));
