import React from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useStyles } from './styles';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Null has it read the text inside. */
  label: string | null;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full target, press feedback. */
export const Touchable: React.FC<TouchableProps> = ({
  label,
  style,
  ...pressableProps
}) => {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label ?? undefined}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
};
