import React, { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from './styles';

interface ShimmerProps {
  label: string;
}

/** Stands where something is on its way over the network. */
export const Shimmer: React.FC<ShimmerProps> = ({ label }) => {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: 700 }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.bars, pulse]}>
      <View style={styles.bar} />
      <View style={[styles.bar, styles.short]} />
    </Animated.View>
  );
};
