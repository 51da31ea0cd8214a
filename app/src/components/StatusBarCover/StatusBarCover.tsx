import { clamp } from 'es-toolkit';
import React, { useMemo, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from './styles';

type ScrollProps = Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;

interface StatusBarCoverProps {
  children: (scrollProps: ScrollProps) => ReactNode;
}

const FADE_DISTANCE = 24;

/** Fades in behind the status bar, so that content never scrolls under the clock. */
export const StatusBarCover: React.FC<StatusBarCoverProps> = ({ children }) => {
  const styles = useStyles();
  const height = useSafeAreaInsets().top;
  const opacity = useSharedValue(0);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const scrollProps = useMemo<ScrollProps>(
    () => ({
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) =>
        opacity.set(clamp(nativeEvent.contentOffset.y / FADE_DISTANCE, 0, 1)),
    }),
    [opacity],
  );
  return (
    <>
      {children(scrollProps)}
      <Animated.View style={[styles.cover, { height }, fade]} />
    </>
  );
};
