import { zodResolver } from '@hookform/resolvers/zod';
import { seriesSchema, type Month, type Series } from '@monthcast/domain';
import React, { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useLayer } from '../../hooks/useLayer';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { namesakesIn } from '../../series/names';
import { selectDocs } from '../../store/selectors/series';
import { typedTextSchema } from '../../utils/parseTyped';
import { Button } from '../Button';
import { MonthField } from '../MonthField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

type SeriesFields = Pick<Series, 'name' | 'unit' | 'startMonth'>;

interface SeriesSheetProps {
  mode: 'create' | 'edit';
  /** The series being edited. */
  seriesId?: string;
  initial: SeriesFields;
  /** Asks what a new start month means. It stays in view, by the button. */
  renderStartChoice?: (startMonth: Month) => ReactNode;
  /** Offers a group in place of a new series. */
  onMakeGroup?: () => void;
  onSave: (fields: SeriesFields, changes: Partial<SeriesFields>) => void;
}

const formSchema = z.object({
  name: typedTextSchema.pipe(seriesSchema.shape.name),
  unit: typedTextSchema.pipe(seriesSchema.shape.unit),
  startMonth: seriesSchema.shape.startMonth,
});

export const SeriesSheet: React.FC<SeriesSheetProps> = ({
  mode,
  seriesId,
  initial,
  renderStartChoice,
  onMakeGroup,
  onSave,
}) => {
  const { close } = useLayer();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: initial,
  });
  const { submit, error } = useSheetSubmit(form, onSave);
  const [name, startMonth] = useWatch({
    control: form.control,
    name: ['name', 'startMonth'],
  });
  // As on opening, or the series just created would be its own namesake.
  const [docs] = useState(useAppSelector(selectDocs));
  const namesake = namesakesIn(docs, name).find(
    ({ series }) => series.id !== seriesId,
  );
  const creating = mode === 'create';
  return (
    <Sheet
      title={creating ? 'Create Series' : 'Edit series'}
      dirty={form.formState.isDirty}
      footer={
        <>
          {renderStartChoice?.(startMonth)}
          <Button label={creating ? 'Create' : 'Save'} onPress={submit} />
        </>
      }>
      <TextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="What do you track?"
        warning={
          namesake &&
          `Another series is called “${namesake.series.name}”. A different name tells them apart.`
        }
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
      {onMakeGroup && (
        <Button
          variant="quiet"
          icon="layer-group"
          label="Make a group instead"
          onPress={() => {
            close();
            onMakeGroup();
          }}
        />
      )}
    </Sheet>
  );
};
