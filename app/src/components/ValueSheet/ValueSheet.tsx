import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { amountKeypad } from '../../config/keypads';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { toTyped, typedAmountSchema } from '../../utils/parseTyped';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface ValueSheetProps {
  title: string;
  label: string;
  hint: string;
  signed?: boolean;
  value: number | null;
  /** Null clears it. Called only when the user has changed it. */
  onSave: (value: number | null) => void;
}

/** Sets or clears one figure. */
export const ValueSheet: React.FC<ValueSheetProps> = ({
  title,
  label,
  hint,
  signed,
  value,
  onSave,
}) => {
  const form = useForm({
    resolver: zodResolver(z.object({ value: typedAmountSchema(signed) })),
    defaultValues: { value: toTyped(value) },
  });
  const { submit } = useSheetSubmit(
    form,
    (_, changes) => changes.value !== undefined && onSave(changes.value),
  );
  const clear = () => {
    form.setValue('value', '');
    return submit();
  };
  return (
    <Sheet
      title={title}
      dirty={form.formState.isDirty}
      footer={<Button label="Save" onPress={submit} />}>
      <TextField
        control={form.control}
        name="value"
        label={label}
        hint={hint}
        keyboardType={amountKeypad(signed)}
        returnKeyType="done"
        autoFocus
        selectAllOnFocus
        onSubmitEditing={submit}
      />
      {value !== null && (
        <Button
          variant="secondary"
          label={`Clear ${label.toLowerCase()}`}
          onPress={clear}
        />
      )}
    </Sheet>
  );
};
