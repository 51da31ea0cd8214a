import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  links: { justifyContent: 'center', columnGap: space.xl },
}));
