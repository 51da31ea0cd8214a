import React from 'react';
import { Platform, View } from 'react-native';
import { useOverlay } from '../../hooks/useOverlay';
import type { ChoiceProps } from '../../types/choice';
import { PickerFace, type PickerFaceProps } from '../PickerFace';
import { Touchable } from '../Touchable';
import { OptionPicker } from './OptionPicker';
import { useStyles } from './styles';
import { WheelSheet } from './WheelSheet';

interface SelectProps<Value>
  extends ChoiceProps<Value>, Omit<PickerFaceProps, 'text'> {
  disabled?: boolean;
}

/**
 * The system's picker behind our own face. On iOS the picker is a wheel, which
 * needs a sheet; elsewhere it opens its own list, so it lies unseen on top.
 */
export const Select = <Value extends string | number>({
  look,
  icon,
  disabled = false,
  ...choice
}: SelectProps<Value>): React.ReactNode => {
  const styles = useStyles();
  const open = useOverlay();
  const text =
    choice.options.find(({ value }) => value === choice.value)?.label ?? '';
  const face = <PickerFace text={text} look={look} icon={icon} />;

  return Platform.OS === 'ios' || disabled ? (
    <Touchable
      label={`${choice.label}, ${text}`}
      disabled={disabled}
      onPress={() => open(<WheelSheet {...choice} />)}>
      {face}
    </Touchable>
  ) : (
    <View style={styles.target}>
      {face}
      <OptionPicker {...choice} style={styles.unseen} />
    </View>
  );
};
