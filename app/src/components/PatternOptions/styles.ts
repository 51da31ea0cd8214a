import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  underOption: { paddingLeft: space.huge },
}));
