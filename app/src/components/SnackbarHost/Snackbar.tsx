import React, { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../styles';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface SnackbarProps {
  message: string;
  onUndo?: () => void;
  onHide: () => void;
}

const STAY_MS = 5000;
const RISE = 24;

export const Snackbar: React.FC<SnackbarProps> = ({
  message,
  onUndo,
  onHide,
}) => {
  const styles = useStyles();
  const offset = useSharedValue(RISE);
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  useEffect(() => {
    offset.set(withSpring(0, SPRING));
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(onHide, STAY_MS);
    return () => clearTimeout(timer);
  }, [message, offset, onHide]);

  return (
    <Animated.View role="status" style={[styles.snackbar, rise]}>
      <AppText tone="white" style={styles.message}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          label="Undo"
          onPress={() => {
            onHide();
            onUndo();
          }}
          style={styles.undo}>
          <AppText variant="strong" tone="undo">
            Undo
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
};
