import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  chartCard: { paddingBottom: space.md },
  underTabs: { paddingTop: 0 },
  statsCard: { paddingVertical: space.md },
}));
