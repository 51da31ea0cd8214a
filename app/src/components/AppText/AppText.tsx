import React from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colorOf,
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

/** Large text grows no further than this, as headings are large already. */
const LARGEST_SIZE = 44;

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
      maxFontSizeMultiplier={LARGEST_SIZE / typography[variant].fontSize}
      style={[styles[variant], align && styles[align], { color }, style]}
      {...textProps}
    />
  );
};
