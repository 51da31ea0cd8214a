import { Platform } from 'react-native';
import { fonts, makeStyles, TOUCH } from '../../styles';

export const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH, maxWidth: '100%', justifyContent: 'center' },
  // TalkBack skips a view that is wholly transparent.
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
  wheelItem: { fontFamily: fonts.medium, color: colors.ink },
}));
