import React from 'react';
import { Text, type TextProps } from 'react-native';
import {
  LARGEST_TEXT_SIZE,
  typography,
  type TextVariant,
  type Tone,
} from '../../styles';
import { useStyles, useToneStyles } from './styles';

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
  const tones = useToneStyles();
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_TEXT_SIZE / typography[variant].fontSize}
      style={[styles[variant], align && styles[align], tones[tone], style]}
      {...textProps}
    />
  );
};
