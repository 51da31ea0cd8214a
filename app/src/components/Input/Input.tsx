import React, { useEffect, useState, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles';
import { useStyles } from './styles';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  /**
   * `selectTextOnFocus` would select a typed digit too: Android repeats it at
   * the next layout, and the browser does it after a timer.
   */
  selectAllOnFocus?: boolean;
  ref?: Ref<TextInput>;
}

export const Input: React.FC<InputProps> = ({
  label,
  invalid,
  selectAllOnFocus = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  // Held for one render only, so that the caret can then be moved.
  const [selectingAll, setSelectingAll] = useState(false);
  useEffect(() => {
    if (selectingAll) {
      setSelectingAll(false);
    }
  }, [selectingAll]);
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      maxFontSizeMultiplier={2}
      selection={
        selectingAll ? { start: 0, end: inputProps.value?.length } : undefined
      }
      style={[
        styles.input,
        focused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
      onFocus={event => {
        setFocused(true);
        setSelectingAll(selectAllOnFocus && Boolean(inputProps.value));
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
