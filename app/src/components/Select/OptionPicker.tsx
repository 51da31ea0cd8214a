import { Picker } from '@react-native-picker/picker';
import React from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import type { ChoiceProps } from '../../types/choice';
import { useStyles } from './styles';

interface OptionPickerProps<Value> extends ChoiceProps<Value> {
  style?: StyleProp<TextStyle>;
}

export const OptionPicker = <Value extends string | number>({
  style,
  ...choice
}: OptionPickerProps<Value>): React.ReactNode => (
  <Picker
    accessibilityLabel={choice.label}
    prompt={choice.label}
    selectedValue={choice.value}
    onValueChange={(_value, at) => choice.onChange(choice.options[at].value)}
    itemStyle={useStyles().wheelItem}
    style={style}>
    {choice.options.map(({ value, label }) => (
      <Picker.Item key={value} value={value} label={label} />
    ))}
  </Picker>
);
