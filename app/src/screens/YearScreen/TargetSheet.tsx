import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { amountKeypad, SIGNED_KEYPAD } from '../../config/keypads';
import { useLayer } from '../../hooks/useLayer';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import type { TargetChoice } from '../../series/year/targets';
import type { Timeline } from '../../series/year/timeline';
import { isSettled, totalOf, yearBefore } from '../../series/year/totals';
import type { Year } from '../../series/year/year';
import { withoutFloatError } from '../../tables';
import { formatYear } from '../../utils/formatDate';
import { formatRounded } from '../../utils/formatNumber';
import { toTyped } from '../../utils/parseTyped';
import { FIGURE_HINTS, targetSchemaOf } from './targetForm';

interface TargetSheetProps {
  timeline: Timeline;
  year: Year;
  /** Null removes the target. Called only when the user has changed something. */
  onSave: (choice: TargetChoice | null) => void;
}

export const TargetSheet: React.FC<TargetSheetProps> = ({
  timeline,
  year: { first, months, total, target },
  onSave,
}) => {
  const { close } = useLayer();
  const form = useForm({
    resolver: zodResolver(targetSchemaOf(timeline.signed)),
    defaultValues: {
      mode: 'figure' as const,
      figure: toTyped(target && withoutFloatError(target.value)),
      percent: '',
    },
  });
  const { submit } = useSheetSubmit(
    form,
    // Spreading the same figure again would undo changes to single months.
    (choice, changes) =>
      (choice.mode !== 'figure' || 'figure' in changes) && onSave(choice),
  );
  const { dirtyFields } = form.formState;
  const mode = form.watch('mode');
  const lastYear = totalOf(timeline, months.map(yearBefore));
  const lastYearName = formatYear(yearBefore(first));
  const offered = {
    figure: true,
    lastYear: lastYear?.figures.length === months.length,
    forecast: total && !isSettled(total),
  };
  const modes = (
    [
      { value: 'figure', label: 'A figure' },
      { value: 'lastYear', label: `${lastYearName} + %` },
      { value: 'forecast', label: 'The forecast' },
    ] as const
  ).filter(({ value }) => offered[value]);
  const fieldProps = {
    control: form.control,
    returnKeyType: 'done',
    autoFocus: true,
    selectAllOnFocus: true,
    onSubmitEditing: submit,
  } as const;

  return (
    <Sheet
      title={`Target for ${formatYear(first)}`}
      dirty={dirtyFields.figure || dirtyFields.percent}
      footer={<Button label="Save" onPress={submit} />}>
      {modes.length > 1 && (
        <Segments
          label="Set it from"
          options={modes}
          value={mode}
          onChange={chosen => {
            form.setValue('mode', chosen);
            form.clearErrors();
          }}
        />
      )}
      {mode === 'figure' && (
        <TextField
          name="figure"
          label="Target"
          hint={FIGURE_HINTS[timeline.totalRule]}
          keyboardType={amountKeypad(timeline.signed)}
          {...fieldProps}
        />
      )}
      {mode === 'lastYear' && lastYear && (
        <TextField
          name="percent"
          label="Change %"
          hint={`Applied to each month of ${lastYearName}, which ${isSettled(lastYear) ? 'came to' : 'is heading for'} ${formatRounded(lastYear.value)}. Use a minus to lower it.`}
          keyboardType={SIGNED_KEYPAD}
          {...fieldProps}
        />
      )}
      {mode === 'forecast' && total && (
        <AppText tone="muted">
          Locks today’s {formatRounded(total.value)}, month by month. It stays
          as the forecast moves.
        </AppText>
      )}
      {target && (
        <Button
          variant="secondary"
          label="Remove target"
          onPress={() => {
            onSave(null);
            close();
          }}
        />
      )}
    </Sheet>
  );
};
