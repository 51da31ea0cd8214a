import React from 'react';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useBackButton } from '../../hooks/useBackButton';
import { useLayer } from '../../hooks/useLayer';
import { useStyles } from './styles';

interface ScrimProps {
  /** For a tap outside the overlay, and for Android's back button. */
  onDismiss: () => void;
}

export const Scrim: React.FC<ScrimProps> = ({ onDismiss }) => {
  const styles = useStyles();
  const { shown } = useLayer();
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  useBackButton(onDismiss);
  return (
    <Animated.View style={[styles.scrim, fade]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onDismiss}
        style={styles.target}
      />
    </Animated.View>
  );
};
