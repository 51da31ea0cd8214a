import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { toTyped, typedValueSchema } from '../../utils/parseTyped';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface ValueSheetProps {
  title: string;
  label: string;
  hint: string;
  value: number | null;
  /** Null clears it. Called only when the user has changed it. */
  onSave: (value: number | null) => void;
}

const formSchema = z.object({ value: typedValueSchema });

/** Sets or clears one figure. */
export const ValueSheet: React.FC<ValueSheetProps> = ({
  title,
  label,
  hint,
  value,
  onSave,
}) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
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
        keyboardType="decimal-pad"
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
