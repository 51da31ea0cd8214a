import React from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '../../types/choice';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

export const Segments = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): React.ReactNode => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <AppText
              variant="emphasis"
              tone={chosen ? 'card' : 'ink'}
              align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
