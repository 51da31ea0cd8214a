import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import type { PlanRow } from '../../forecast';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import { formatMonth } from '../../utils/formatDate';
import {
  formatChange,
  formatEstimate,
  withUnit,
} from '../../utils/formatNumber';
import { toTyped, typedValueSchema } from '../../utils/parseTyped';

interface OverrideSheetProps {
  row: PlanRow;
  unit: string;
  /** Null clears the override. Called only when the user has changed it. */
  onSave: (value: number | null) => void;
}

const formSchema = z.object({ value: typedValueSchema });

export const OverrideSheet: React.FC<OverrideSheetProps> = ({
  row,
  unit,
  onSave,
}) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { value: toTyped(row.override) },
  });
  const { submit } = useSheetSubmit(
    form,
    (_, { value }) => value !== undefined && onSave(value),
  );
  const clear = () => {
    form.setValue('value', '');
    return submit();
  };
  const uplift =
    row.upliftPct === null
      ? ''
      : ` and its uplift of ${formatChange(row.upliftPct)}`;
  return (
    <Sheet
      title={formatMonth(row.month)}
      dirty={form.formState.isDirty}
      footer={<Button label="Save" onPress={submit} />}>
      <TextField
        control={form.control}
        name="value"
        label="Override"
        hint={`Replaces the generated ${withUnit(formatEstimate(row.generated), unit)}${uplift}, and stays when the forecast is recomputed.`}
        keyboardType="decimal-pad"
        returnKeyType="done"
        autoFocus
        selectAllOnFocus
        onSubmitEditing={submit}
      />
      {row.override !== null && (
        <Button variant="secondary" label="Clear override" onPress={clear} />
      )}
    </Sheet>
  );
};
