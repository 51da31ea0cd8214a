import { pickBy } from 'es-toolkit';
import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { changedFields } from '../utils/changedFields';
import { useLayer } from './useLayer';
import { useTask } from './useTask';

/**
 * Saves a sheet's form and closes it. On a failure it stays, with `error`.
 *
 * `changes` has only the fields that the user has changed. A form that edits a
 * record must write no others, since a sync may change it under the open sheet.
 */
export const useSheetSubmit = <
  Values extends FieldValues,
  Parsed extends FieldValues,
>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed, changes: Partial<Parsed>) => unknown,
) => {
  const { close } = useLayer();
  const { run, busy, error } = useTask();
  // A second tap can land while the sheet slides away.
  const saved = useRef(false);
  const changesIn = (values: Parsed) => {
    const initial: FieldValues = form.formState.defaultValues ?? {};
    const typed: FieldValues = form.getValues();
    const changed = changedFields(initial, typed);
    return pickBy(values, (_, name) => name in changed);
  };
  const submit = () =>
    run(
      form.handleSubmit(async values => {
        if (!saved.current) {
          await save(values, changesIn(values));
          saved.current = true;
          close();
        }
      }),
    );
  return { submit, busy, error };
};
