import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Segments } from '../../components/Segments';
import { Select } from '../../components/Select';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { Wrap } from '../../components/Wrap';
import { SIGNED_KEYPAD } from '../../config/keypads';
import type { PlanRow } from '../../forecast';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { formatMonth } from '../../utils/formatDate';
import { stretchSchema, type Stretch } from './stretch';
import { useStyles } from './styles';

interface StretchSheetProps {
  rows: readonly PlanRow[];
  onSave: (stretch: Stretch) => void;
}

const MODES = [
  { value: 'percent', label: 'By percent' },
  { value: 'value', label: 'To a value' },
  { value: 'clear', label: 'Clear' },
] as const;

const AMOUNT_FIELDS = {
  percent: {
    label: 'Change %',
    hint: 'Applied to each month’s final value. Use a minus to lower it.',
    keyboardType: SIGNED_KEYPAD,
  },
  value: {
    label: 'Value',
    hint: 'The override for each month.',
    keyboardType: 'decimal-pad',
  },
} as const;

const ENDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

export const StretchSheet: React.FC<StretchSheetProps> = ({ rows, onSave }) => {
  const styles = useStyles();
  const form = useForm({
    resolver: zodResolver(stretchSchema),
    defaultValues: {
      from: rows[0].month,
      to: rows[rows.length - 1].month,
      mode: 'percent' as const,
      percent: '',
      value: '',
    },
  });
  const { submit } = useSheetSubmit(form, onSave);
  const typed = form.watch();
  const months = rows.map(({ month }) => ({
    value: month,
    label: formatMonth(month),
  }));

  return (
    <Sheet
      title="Adjust months"
      dirty={typed.percent !== '' || typed.value !== ''}
      footer={<Button label="Apply" onPress={submit} />}>
      <Wrap spread>
        {ENDS.map(({ name, label }) => (
          <View key={name} style={styles.half}>
            <Field label={label}>
              <Select
                label={label}
                options={months}
                value={typed[name]}
                onChange={month => form.setValue(name, month)}
              />
            </Field>
          </View>
        ))}
      </Wrap>
      <Segments
        label="Adjustment"
        options={MODES}
        value={typed.mode}
        onChange={mode => {
          form.setValue('mode', mode);
          form.clearErrors();
        }}
      />
      {typed.mode === 'clear' ? (
        <AppText tone="muted">Removes these months’ overrides.</AppText>
      ) : (
        <TextField
          key={typed.mode}
          control={form.control}
          name={typed.mode}
          returnKeyType="done"
          onSubmitEditing={submit}
          {...AMOUNT_FIELDS[typed.mode]}
        />
      )}
    </Sheet>
  );
};
