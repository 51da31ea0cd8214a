import { seriesSchema } from '@monthcast/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import React, { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { PickerFace } from '../../components/PickerFace';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useOverlay } from '../../hooks/useOverlay';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import type { PlannedRow, RowChoice } from '../../series/import/plan';
import { typedTextSchema } from '../../utils/parseTyped';
import { differingOptions } from './monthWording';
import { MonthList } from './MonthList';
import { TargetSheet } from './TargetSheet';

interface FoundSheetProps {
  planWith: (choice: RowChoice) => PlannedRow;
  onChoose: (choice: RowChoice) => void;
}

const formSchema = z.object({
  name: typedTextSchema.pipe(seriesSchema.shape.name),
});

/** Where one series of the file goes, and what that adds or changes. */
export const FoundSheet: React.FC<FoundSheetProps> = ({
  planWith,
  onChoose,
}) => {
  const open = useOverlay();
  const [choice, setChoice] = useState<RowChoice>({});
  const row = useMemo(() => planWith(choice), [choice, planWith]);
  const [newName] = useState(() => planWith({ targetId: null }).incoming.name);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: newName },
  });
  const { submit } = useSheetSubmit(form, ({ name }) =>
    onChoose({ ...choice, ...(name !== newName && { name }), ticked: true }),
  );
  const { target, offer } = row;
  const destination = target?.series.name ?? 'A new series';
  const pickTarget = (targetId: string | null) => {
    form.reset();
    setChoice({ ...choice, targetId });
  };

  return (
    <Sheet
      title={offer.name}
      dirty={form.formState.isDirty}
      footer={<Button label="Include" onPress={submit} />}>
      {!offer.isAbsent && (
        <Field label="Goes to">
          <Touchable
            label={`Goes to, ${destination}`}
            onPress={() => open(<TargetSheet onPick={pickTarget} />)}>
            <PickerFace text={destination} />
          </Touchable>
        </Field>
      )}
      {!target && <TextField control={form.control} name="name" label="Name" />}
      {row.differingCount > 0 && (
        <Field label="Where it differs">
          <Segments
            label="Where it differs"
            options={differingOptions(true)}
            value={row.differing}
            onChange={differing => setChoice({ ...choice, differing })}
          />
        </Field>
      )}
      <MonthList row={row} />
    </Sheet>
  );
};
