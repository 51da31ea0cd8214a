import { makeStyles, TOUCH } from '../../styles';

export const useStyles = makeStyles(() => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -6,
  },
  strip: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
  untouched: { pointerEvents: 'none' },
}));
