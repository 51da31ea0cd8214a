import React from 'react';
import { Field } from '../../../components/Field';
import { Select } from '../../../components/Select';
import type { ChoiceProps } from '../../../types/choice';

interface SelectFieldProps<Value> extends Omit<ChoiceProps<Value>, 'value'> {
  /** Nothing may have been chosen yet. */
  value: Value | null | undefined;
  hint?: string;
}

const UNCHOSEN = -1;

export const SelectField = <Value,>({
  label,
  hint,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>): React.ReactNode => {
  const chosenAt = options.findIndex(option => option.value === value);
  return (
    <Field label={label} hint={hint}>
      <Select
        label={label}
        options={[
          ...(chosenAt === UNCHOSEN
            ? [{ value: UNCHOSEN, label: 'Choose' }]
            : []),
          ...options.map((option, at) => ({ value: at, label: option.label })),
        ]}
        value={chosenAt}
        onChange={at => at !== UNCHOSEN && onChange(options[at].value)}
      />
    </Field>
  );
};
