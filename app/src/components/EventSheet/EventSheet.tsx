import { zodResolver } from '@hookform/resolvers/zod';
import type { EventKind, Month } from '@monthcast/domain';
import React, { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { SIGNED_KEYPAD } from '../../config/keypads';
import { useLayer } from '../../hooks/useLayer';
import { useSheetSubmit } from '../../hooks/useSheetSubmit';
import type { EventFields } from '../../series/edits';
import { kindToday } from '../../series/eventTiming';
import type { SharedEvent } from '../../series/many/events';
import { formatMonth, formatMonthName } from '../../utils/formatDate';
import { formatChange } from '../../utils/formatNumber';
import { toTyped, typedPercentSchema } from '../../utils/parseTyped';
import { Button } from '../Button';
import { MonthField } from '../MonthField';
import { Notice } from '../Notice';
import { Segments } from '../Segments';
import { Sheet } from '../Sheet';
import { SwitchRow } from '../SwitchRow/SwitchRow';
import { TextField } from '../TextField';
import { eventFormSchema, monthSuiting, type EventChanges } from './eventForm';

interface EventSheetProps {
  /** Without one, the sheet adds an event of `newKind`. */
  event?: EventFields;
  newKind: EventKind;
  firstFutureMonth: Month;
  /** `own` where each of several series goes by its own. */
  liftPct: number | null | 'own';
  /** Whether it repeats. Without this, the sheet does not ask. */
  yearly?: boolean;
  /** Goes above the kind. */
  question?: ReactNode;
  /** Is given null while the form has an error. */
  renderPreview?: (event: SharedEvent | null) => ReactNode;
  /** `yearly` is given only if the user has changed it. */
  onSave: (
    event: EventFields,
    changes: EventChanges,
    yearly?: boolean,
  ) => unknown;
  onDelete: (id: string) => void;
}

const KINDS = [
  { value: 'pastPromo', label: 'Past promo' },
  { value: 'futurePromo', label: 'Future promo' },
  { value: 'special', label: 'Special event' },
] as const;

const upliftHint = (
  kind: EventKind,
  liftPct: EventSheetProps['liftPct'],
): string => {
  if (kind === 'special') {
    return 'Use a minus for a drop. Left empty, the forecast stays as it is.';
  }
  if (liftPct === 'own') {
    return 'Left empty, each series takes its own average past lift, if it has one.';
  }
  return liftPct === null
    ? 'There is no past lift to go by, so left empty it changes nothing.'
    : `Left empty, its month takes the average past lift of ${formatChange(liftPct)}, once.`;
};

export const EventSheet: React.FC<EventSheetProps> = ({
  event,
  newKind,
  firstFutureMonth,
  liftPct,
  yearly,
  question,
  renderPreview,
  onSave,
  onDelete,
}) => {
  const { close } = useLayer();
  const [repeats, setRepeats] = useState(yearly);
  const newYearly = repeats === yearly ? undefined : repeats;
  const storedUplift = toTyped(event?.upliftPct ?? null);
  const form = useForm({
    resolver: zodResolver(eventFormSchema),
    defaultValues: {
      kind: event?.kind ?? newKind,
      month:
        event?.month ??
        monthSuiting(newKind, firstFutureMonth, firstFutureMonth),
      label: event?.label ?? '',
      upliftPct: storedUplift,
    },
  });
  const { submit, busy, error } = useSheetSubmit(
    form,
    (fields, changes) =>
      (!event || Object.keys(changes).length > 0 || newYearly !== undefined) &&
      onSave(
        { ...fields, id: event?.id ?? uuid(), deleted: false },
        changes,
        newYearly,
      ),
  );
  const [chosenKind, month] = form.watch(['kind', 'month']);
  // A promotion's kind and month decide each other, so each follows the other.
  const kind = kindToday({ kind: chosenKind, month }, firstFutureMonth);

  const chooseMonth = (chosenMonth: Month) => {
    form.setValue('month', chosenMonth, { shouldDirty: true });
    // A past month hides the uplift, where an error in it could not be seen.
    const { success } = typedPercentSchema.safeParse(
      form.getValues('upliftPct'),
    );
    if (chosenMonth < firstFutureMonth && !success) {
      form.setValue('upliftPct', storedUplift, { shouldDirty: true });
    }
  };
  const chooseKind = (next: EventKind) => {
    form.setValue('kind', next, { shouldDirty: true });
    chooseMonth(monthSuiting(next, month, firstFutureMonth));
  };

  return (
    <Sheet
      title={event ? 'Edit event' : 'Add event'}
      dirty={form.formState.isDirty || newYearly !== undefined}
      footer={
        <>
          <Notice kind="error" message={error} />
          <Button label="Save" busy={busy} onPress={submit} />
        </>
      }>
      {question}
      <Segments
        label="Kind"
        options={KINDS}
        value={kind}
        onChange={chooseKind}
      />
      <MonthField
        label="Month"
        hint={`The future starts with ${formatMonth(firstFutureMonth)}, the first forecast month.`}
        value={month}
        onChange={chooseMonth}
      />
      <TextField
        control={form.control}
        name="label"
        label="Label"
        placeholder="Optional"
        returnKeyType="done"
      />
      {month >= firstFutureMonth && (
        <TextField
          control={form.control}
          name="upliftPct"
          label="Uplift %"
          hint={upliftHint(kind, liftPct)}
          keyboardType={SIGNED_KEYPAD}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      )}
      {repeats !== undefined && (repeats || month < firstFutureMonth) && (
        <SwitchRow
          label="Every year"
          caption={`Expects its average lift in every ${formatMonthName(month)} to come.`}
          value={repeats}
          onChange={setRepeats}
        />
      )}
      {renderPreview?.(eventFormSchema.safeParse(form.watch()).data ?? null)}
      {event && (
        <Button
          variant="secondary"
          icon="trash"
          label="Delete event"
          onPress={() => {
            close();
            onDelete(event.id);
          }}
        />
      )}
    </Sheet>
  );
};
