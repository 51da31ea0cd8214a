import { makeStyles, space } from '../../styles';

export const useStyles = makeStyles(() => ({
  card: { minHeight: 140, gap: space.lg, paddingVertical: space.xxl },
  words: { alignItems: 'center', gap: space.sm },
  actions: { gap: space.sm },
}));
