import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  stat: {
    flexGrow: 1,
    minWidth: '33.3%',
    maxWidth: '100%',
    paddingRight: space.sm,
  },
}));
