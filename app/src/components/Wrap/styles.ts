import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
    maxWidth: '100%',
  },
  cards: { alignItems: 'stretch', columnGap: space.md, rowGap: space.md },
  spread: { justifyContent: 'space-between', columnGap: space.md },
}));
