import React, { useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles';
import { useStyles } from './styles';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export const Input: React.FC<InputProps> = ({
  label,
  invalid,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      style={[
        styles.input,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      onFocus={event => {
        setFocused(true);
        onFocus?.(event);
      }}
      onBlur={event => {
        setFocused(false);
        onBlur?.(event);
      }}
      {...inputProps}
    />
  );
};
