import React, { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
const ABOVE_TAB_BAR_AND_FAB = 148;
const ABOVE_KEYPAD_AND_FOOTER = 84;

export const Snackbar: React.FC<SnackbarProps> = ({
  message,
  onUndo,
  onHide,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keypadHeight = useKeyboardState(({ height }) => height);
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

  const bottom = Math.max(
    insets.bottom + ABOVE_TAB_BAR_AND_FAB,
    keypadHeight + ABOVE_KEYPAD_AND_FOOTER,
  );

  return (
    <View style={[styles.frame, { bottom }]}>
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
    </View>
  );
};
