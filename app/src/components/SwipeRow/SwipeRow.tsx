import React, {
  useCallback,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../styles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ACTION_WIDTH, useStyles } from './styles';

interface SwipeRowProps extends PropsWithChildren {
  /** What a screen reader says for the row. */
  label: string;
  /** Where a list reuses its rows: what this one shows. It closes when that changes. */
  subject?: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** The destructive action that a swipe to the left reveals. */
  actionLabel: string;
  onAction: () => void;
}

const LATCH = 40;

export const SwipeRow: React.FC<SwipeRowProps> = ({
  label,
  subject,
  onPress,
  onLongPress,
  actionLabel,
  onAction,
  children,
}) => {
  const styles = useStyles();
  const offset = useSharedValue(0);
  const [position, setPosition] = useState<'closed' | 'moving' | 'open'>(
    'closed',
  );
  const swipe = useRef({ from: 0, duringPress: false }).current;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  const settle = useCallback(
    (open: boolean) => {
      offset.set(
        withSpring(open ? -ACTION_WIDTH : 0, {
          ...SPRING,
          overshootClamping: true,
        }),
      );
      setPosition(open ? 'open' : 'closed');
    },
    [offset],
  );

  useLayoutEffect(
    () => () => {
      if (offset.get() !== 0) {
        offset.set(0);
        setPosition('closed');
      }
    },
    [offset, subject],
  );

  const gesture = usePanGesture(
    useMemo(
      (): PanGestureConfig => ({
        runOnJS: true,
        activeOffsetX: [-10, 10],
        failOffsetY: [-10, 10],
        onBegin: () => {
          swipe.duringPress = false;
        },
        onActivate: () => {
          swipe.from = offset.get();
          swipe.duringPress = true;
          setPosition('moving');
        },
        onUpdate: ({ translationX }) =>
          offset.set(clamp(swipe.from + translationX, -ACTION_WIDTH, 0)),
        onDeactivate: ({ translationX }) =>
          settle(swipe.from + translationX < -LATCH),
      }),
      [offset, settle, swipe],
    ),
  );

  /** A touch that became a swipe is no tap, and a tap closes an open row. */
  const unlessSwiped = (handler: () => void) => () => {
    if (!swipe.duringPress) {
      (position === 'open' ? () => settle(false) : handler)();
    }
  };

  return (
    <View style={styles.frame}>
      {position !== 'closed' && (
        <Touchable
          label={actionLabel}
          onPress={() => {
            settle(false);
            onAction();
          }}
          style={styles.action}>
          <Icon name="trash" tone="white" />
          <AppText variant="chip" tone="white">
            {actionLabel}
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={[styles.front, slide]}>
          <Touchable
            label={label}
            onPress={unlessSwiped(onPress)}
            onLongPress={onLongPress && unlessSwiped(onLongPress)}
            accessibilityActions={[{ name: 'remove', label: actionLabel }]}
            onAccessibilityAction={onAction}>
            {children}
          </Touchable>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};
