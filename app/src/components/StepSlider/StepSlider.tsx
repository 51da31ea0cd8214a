import { clamp } from 'es-toolkit';
import React, { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useScrub } from '../../hooks/useScrub';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useWidth } from '../../hooks/useWidth';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Wrap } from '../Wrap';
import { useStyles } from './styles';
import { Track, type TrackProps } from './Track';

interface StepSliderProps extends TrackProps {
  label: string;
  hint: string;
  format: (value: number) => string;
  /** While the thumb is held. */
  onSlide: (value: number) => void;
  onChange: (value: number) => void;
}

/** The thumb's centre stops this far short of each end. */
const THUMB_INSET = 12;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Touch goes through the gesture handler, not the slider: the whole strip is
 * then the target, and scrolling across it changes nothing.
 */
export const StepSlider: React.FC<StepSliderProps> = ({
  label,
  hint,
  value: stored,
  format,
  min,
  max,
  step,
  disabled,
  onSlide,
  onChange,
}) => {
  const styles = useStyles();
  const [width, onLayout] = useWidth();

  const snap = (near: number) =>
    clamp(Math.round(near / step) / (1 / step), min, max);
  const valueAt = (x: number) =>
    snap(min + ((x - THUMB_INSET) / (width - 2 * THUMB_INSET)) * (max - min));
  // Kept here, so that a move redraws this slider and not its screen.
  const [held, setHeld] = useState<number | null>(null);
  const value = held ?? stored;
  const valueText = format(value);
  const nudge = (steps: number) => onChange(snap(value + steps * step));
  const decrease = useStableCallback(() => nudge(-1));
  const increase = useStableCallback(() => nudge(1));
  const gesture = useScrub(
    x => {
      if (valueAt(x) !== value) {
        setHeld(valueAt(x));
        onSlide(valueAt(x));
      }
    },
    x => {
      setHeld(null);
      onChange(valueAt(x));
    },
    !disabled,
  );

  return (
    <View>
      <Wrap spread>
        <AppText variant="rowTitle">{label}</AppText>
        <AppText variant="value" tone={disabled ? 'muted' : 'ink'}>
          {valueText}
        </AppText>
      </Wrap>
      <AppText variant="caption" tone="muted">
        {hint}
      </AppText>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={decrease}
        />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="slider"
            aria-label={label}
            aria-disabled={disabled}
            aria-valuemin={Math.round(min / step)}
            aria-valuemax={Math.round(max / step)}
            aria-valuenow={Math.round(value / step)}
            aria-valuetext={valueText}
            accessibilityActions={disabled ? [] : ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              nudge(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            onLayout={onLayout}
            style={styles.strip}>
            <Track
              value={value}
              min={min}
              max={max}
              step={step}
              disabled={disabled}
            />
          </View>
        </GestureDetector>
        <IconButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={increase}
        />
      </View>
    </View>
  );
};
