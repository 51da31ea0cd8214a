import React from 'react';
import { View } from 'react-native';
import { usesPattern } from '../../series/pattern';
import type { PatternEffect } from '../../series/patternEffect';
import { EffectChart, EffectTotal } from '../EffectChart';
import { useStyles } from './styles';

interface PatternChartProps {
  effect: PatternEffect;
}

/** The next year before and after a change of pattern, and its total. */
export const PatternChart: React.FC<PatternChartProps> = ({ effect }) => {
  const unchanged = usesPattern(effect.doc, effect.pattern);
  return (
    <View style={useStyles().frame}>
      <EffectChart effect={effect} unchanged={unchanged} />
      <EffectTotal effect={effect} unchanged={unchanged} />
    </View>
  );
};
