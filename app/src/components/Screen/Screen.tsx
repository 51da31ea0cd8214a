import React, { type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SaveFailure } from './SaveFailure';
import { useStyles } from './styles';

interface ScreenProps extends PropsWithChildren {
  /** Stays in view, above the keypad. */
  footer?: ReactNode;
}

export const Screen: React.FC<ScreenProps> = ({ footer, children }) => {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={styles.body}>{children}</View>
      <SaveFailure />
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
};
