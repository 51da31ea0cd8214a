import { zodResolver } from '@hookform/resolvers/zod';
import { seriesSchema, type Series } from '@monthcast/domain';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { typedTextSchema } from '../../utils/parseTyped';
import { Button } from '../Button';
import { MonthField } from '../MonthField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type SeriesFields = Pick<Series, 'name' | 'unit' | 'startMonth'>;

interface SeriesSheetProps {
  mode: 'create' | 'edit';
  initial: SeriesFields;
  onSave: (fields: SeriesFields, changes: Partial<SeriesFields>) => void;
}

const formSchema = z.object({
  name: typedTextSchema.pipe(seriesSchema.shape.name),
  unit: typedTextSchema.pipe(seriesSchema.shape.unit),
  startMonth: seriesSchema.shape.startMonth,
});

export const SeriesSheet: React.FC<SeriesSheetProps> = ({
  mode,
  initial,
  onSave,
}) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initial,
  });
  const { submit, error } = useSheetSubmit(form, onSave);
  const creating = mode === 'create';
  return (
    <Sheet
      title={creating ? 'Create Series' : 'Edit series'}
      dirty={form.formState.isDirty}
      footer={<Button label={creating ? 'Create' : 'Save'} onPress={submit} />}>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What do you track?"
        autoFocus
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('unit')}
      />
      <TextField
        control={form.control}
        name="unit"
        label="Unit"
        placeholder="USD, kg, orders…"
        hint="Optional. Any unit of measure."
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="startMonth"
        render={({ field }) => (
          <MonthField
            label="Start month"
            hint="The oldest month that you have a value for."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Notice kind="error" message={error} />
    </Sheet>
  );
};
