import { FIRST_MONTH, LAST_MONTH, type Month } from '@monthcast/domain';
import React, { useState } from 'react';
import { Keyboard } from 'react-native';
import { usePlatformUi } from '../../hooks/usePlatformUi';
import { formatMonth } from '../../utils/formatDate';
import { Field, type FieldProps } from '../Field';
import { PickerFace } from '../PickerFace';
import { Touchable } from '../Touchable';
import { useStyles } from './styles';

interface MonthFieldProps extends FieldProps {
  value: Month;
  onChange: (month: Month) => void;
}

export const MonthField: React.FC<MonthFieldProps> = ({
  value,
  onChange,
  ...fieldProps
}) => {
  const styles = useStyles();
  const { MonthPicker } = usePlatformUi();
  const [open, setOpen] = useState(false);
  const toggle = () => {
    Keyboard.dismiss();
    setOpen(!open);
  };
  return (
    <Field {...fieldProps}>
      <Touchable
        label={`${fieldProps.label}, ${formatMonth(value)}`}
        aria-expanded={open}
        onPress={toggle}
        style={styles.target}>
        <PickerFace text={formatMonth(value)} />
      </Touchable>
      {open && (
        <MonthPicker
          label={fieldProps.label}
          value={value}
          min={FIRST_MONTH}
          max={LAST_MONTH}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
};
