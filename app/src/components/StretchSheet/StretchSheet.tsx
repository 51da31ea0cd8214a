import { zodResolver } from '@hookform/resolvers/zod';
import type { Month } from '@monthcast/domain';
import { compact } from 'es-toolkit';
import React, { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { amountKeypad, SIGNED_KEYPAD } from '../../config/keypads';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { stretchSchemaOf, type Stretch } from '../../series/stretch';
import { formatMonth } from '../../utils/formatDate';
import { AppText } from '../AppText/AppText';
import { Button } from '../Button/Button';
import { Field } from '../Field/Field';
import { Notice } from '../Notice/Notice';
import { Segments } from '../Segments/Segments';
import { Select } from '../Select/Select';
import { Sheet } from '../Sheet/Sheet';
import { TextField } from '../TextField/TextField';
import { Wrap } from '../Wrap/Wrap';
import { useStyles } from './styles';

/** The way of giving a figure rather than a percentage. */
interface ValueMode {
  name: string;
  label: string;
  hint: string;
  signed?: boolean;
}

interface StretchSheetProps {
  months: readonly Month[];
  /** The last month at first, if not the last of all. */
  initialTo?: Month;
  valueMode: ValueMode | null;
  /** Goes above the months. */
  question?: ReactNode;
  /** Is given null while the form is not filled in. */
  renderPreview?: (stretch: Stretch | null) => ReactNode;
  onSave: (stretch: Stretch) => unknown;
}

const ENDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

/** Changes the final values of months in a row. */
export const StretchSheet: React.FC<StretchSheetProps> = ({
  months,
  initialTo = months[months.length - 1],
  valueMode,
  question,
  renderPreview,
  onSave,
}) => {
  const styles = useStyles();
  const [schema] = useState(() => stretchSchemaOf(valueMode?.signed ?? false));
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      from: months[0],
      to: initialTo,
      mode: 'percent' as const,
      percent: '',
      value: '',
    },
  });
  const { submit, busy, error } = useSheetSubmit(form, onSave);
  const typed = form.watch();
  const fieldProps = {
    control: form.control,
    returnKeyType: 'done',
    onSubmitEditing: submit,
  } as const;

  return (
    <Sheet
      title="Adjust months"
      dirty={typed.percent !== '' || typed.value !== ''}
      footer={
        <>
          <Notice kind="error" message={error} />
          <Button label="Apply" busy={busy} onPress={submit} />
        </>
      }>
      {question}
      <Wrap spread>
        {ENDS.map(({ name, label }) => (
          <View key={name} style={styles.half}>
            <Field label={label}>
              <Select
                label={label}
                options={months.map(value => ({
                  value,
                  label: formatMonth(value),
                }))}
                value={typed[name]}
                onChange={month => form.setValue(name, month)}
              />
            </Field>
          </View>
        ))}
      </Wrap>
      <Segments<Stretch['mode']>
        label="Adjustment"
        options={compact([
          { value: 'percent', label: 'By percent' },
          valueMode && { value: 'value', label: valueMode.name },
          { value: 'clear', label: 'Clear' },
        ] as const)}
        value={typed.mode}
        onChange={mode => {
          form.setValue('mode', mode);
          form.clearErrors();
        }}
      />
      {typed.mode === 'percent' && (
        <TextField
          name="percent"
          label="Change %"
          hint="Applied to each month’s final value. Use a minus to lower it."
          keyboardType={SIGNED_KEYPAD}
          {...fieldProps}
        />
      )}
      {typed.mode === 'value' && valueMode && (
        <TextField
          name="value"
          label={valueMode.label}
          hint={valueMode.hint}
          keyboardType={amountKeypad(valueMode.signed)}
          {...fieldProps}
        />
      )}
      {typed.mode === 'clear' && (
        <AppText tone="muted">Removes these months’ overrides.</AppText>
      )}
      {renderPreview?.(schema.safeParse(typed).data ?? null)}
    </Sheet>
  );
};
