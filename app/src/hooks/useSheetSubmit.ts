import { useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useLayer } from './useLayer';
import { useTask } from './useTask';

/** Saves a sheet's form and closes it. On a failure it stays, with `error`. */
export const useSheetSubmit = <Values extends FieldValues, Parsed>(
  form: UseFormReturn<Values, unknown, Parsed>,
  save: (values: Parsed) => unknown,
) => {
  const { close } = useLayer();
  const { run, busy, error } = useTask();
  // A second tap can land while the sheet slides away.
  const saved = useRef(false);
  const submit = () =>
    run(
      form.handleSubmit(async values => {
        if (!saved.current) {
          await save(values);
          saved.current = true;
          close();
        }
      }),
    );
  return { submit, busy, error };
};
