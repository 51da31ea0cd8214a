import { zodResolver } from '@hookform/resolvers/zod';
import { overrideNoteSchema } from '@monthcast/domain';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { amountKeypad } from '../../config/keypads';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import {
  toTyped,
  typedAmountSchema,
  typedTextSchema,
} from '../../utils/parseTyped';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

interface ValueSheetProps {
  title: string;
  label: string;
  hint: string;
  signed?: boolean;
  value: number | null;
  /** With one, even if empty, the sheet takes a note too. */
  note?: string;
  /** Is given only what the user has changed. A null value clears it. */
  onSave: (changes: { value?: number | null; note?: string }) => void;
}

/** Sets or clears one figure. */
export const ValueSheet: React.FC<ValueSheetProps> = ({
  title,
  label,
  hint,
  signed,
  value,
  note,
  onSave,
}) => {
  const form = useForm({
    resolver: zodResolver(
      z.object({
        value: typedAmountSchema(signed),
        note: typedTextSchema.pipe(overrideNoteSchema.shape.text),
      }),
    ),
    defaultValues: { value: toTyped(value), note: note ?? '' },
  });
  const { submit } = useSheetSubmit(
    form,
    (_, changes) => Object.keys(changes).length > 0 && onSave(changes),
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
      {note !== undefined && (
        <TextField
          control={form.control}
          name="note"
          label="Note"
          placeholder="Optional"
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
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
