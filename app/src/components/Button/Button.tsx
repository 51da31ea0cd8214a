import React from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colorOf, useTheme, type Tone } from '../../styles';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

const TONES = {
  primary: 'card',
  secondary: 'ink',
  destructive: 'white',
  quiet: 'violet',
} satisfies Record<string, Tone>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button: React.FC<ButtonProps> = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  busy = false,
  disabled = false,
  style,
}) => {
  const styles = useStyles();
  const theme = useTheme();
  const tone = TONES[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colorOf(theme, tone)} />
      ) : (
        <>
          {icon && <Icon name={icon} size={14} tone={tone} />}
          <AppText
            variant={variant === 'quiet' ? 'emphasis' : 'value'}
            tone={tone}
            style={styles.label}>
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
};
