import React from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from '../../types/choice';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

/** Tabs inside a card. */
export const TextTabs = <Value extends string | number>(
  choice: ChoiceProps<Value>,
): React.ReactNode => {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={choice.label} style={styles.tabs}>
      {choice.options.map(({ value, label }) => {
        const selected = value === choice.value;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={selected}
            label={label}
            onPress={() => choice.onChange(value)}
            style={[styles.tab, selected && styles.selected]}>
            <AppText
              variant={selected ? 'strong' : 'emphasis'}
              tone={selected ? 'ink' : 'muted'}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};
