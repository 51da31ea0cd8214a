import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  cell: {
    flexGrow: 1,
    minWidth: '16.6%',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
}));
