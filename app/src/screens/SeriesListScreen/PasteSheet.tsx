import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';

interface PasteSheetProps {
  onRead: (text: string) => void;
}

const formSchema = z.object({
  cells: z.string().regex(/\S/, 'Paste some cells first.'),
});

export const PasteSheet: React.FC<PasteSheetProps> = ({ onRead }) => {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cells: '' },
  });
  const { submit } = useSheetSubmit(form, ({ cells }) => onRead(cells));
  return (
    <Sheet
      title="Paste cells"
      dirty={form.formState.isDirty}
      footer={<Button label="Preview" onPress={submit} />}>
      <TextField
        control={form.control}
        name="cells"
        label="Cells"
        hint="Copy the months or dates together with their figures."
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Sheet>
  );
};
