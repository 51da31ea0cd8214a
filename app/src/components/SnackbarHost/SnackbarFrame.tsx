import React, { type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './styles';

const ABOVE_TAB_BAR_AND_FAB = 148;
const ABOVE_KEYPAD_AND_FOOTER = 84;

/** Holds snackbars clear of the controls at the foot of the screen. */
export const SnackbarFrame: React.FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keypadHeight = useKeyboardState(({ height }) => height);
  const bottom = Math.max(
    insets.bottom + ABOVE_TAB_BAR_AND_FAB,
    keypadHeight + ABOVE_KEYPAD_AND_FOOTER,
  );
  return <View style={[styles.frame, { bottom }]}>{children}</View>;
};
