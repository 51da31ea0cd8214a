import React from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colorOf,
  LARGEST_TEXT_SIZE,
  typography,
  useTheme,
  type TextVariant,
  type Tone,
} from '../../styles';
import { useStyles } from './styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'center' | 'right';
}

export const AppText: React.FC<AppTextProps> = ({
  variant = 'body',
  tone = 'ink',
  align,
  style,
  ...textProps
}) => {
  const styles = useStyles();
  const color = colorOf(useTheme(), tone);
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SIZE / typography[variant].fontSize}
      style={[styles[variant], align && styles[align], { color }, style]}
      {...textProps}
    />
  );
};
